import { ACCOUNT_TOURS } from './accountTours';
import { EDGE_CASE_TOURS } from './edgeCaseTours';
import { STAFF_TOURS } from './staffTours';
import { TEEN_TOURS } from './teenTours';

export const ALL_TOURS = { ...ACCOUNT_TOURS, ...TEEN_TOURS, ...STAFF_TOURS, ...EDGE_CASE_TOURS };
