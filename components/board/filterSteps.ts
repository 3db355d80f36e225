import { LIMITS } from '@/domain/limits';

export const DISTANCE_STEPS_KM = [2, 5, 10, 20, 30, 50, LIMITS.distanceKm];
export const WAGE_STEPS = [30, 35, 40, 45, 50, 60];
