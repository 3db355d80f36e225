import { alerts } from './alerts';
import { auth } from './auth';
import { backup } from './backup';
import { board } from './board';
import { common } from './common';
import { device } from './device';
import { errors } from './errors';
import { evidence } from './evidence';
import { help } from './help';
import { home } from './home';
import { hours } from './hours';
import { jobs } from './jobs';
import { library } from './library';
import { payslip } from './payslip';
import { privacy } from './privacy';
import { profile } from './profile';
import { rates } from './rates';
import { settlement } from './settlement';
import { staff } from './staff';
import { staffAds } from './staffAds';
import { validation } from './validation';

export const heStrings = {
  alerts,
  auth,
  backup,
  board,
  common,
  device,
  errors,
  evidence,
  help,
  home,
  hours,
  jobs,
  library,
  payslip,
  privacy,
  profile,
  rates,
  settlement,
  staff,
  staffAds,
  validation,
};
