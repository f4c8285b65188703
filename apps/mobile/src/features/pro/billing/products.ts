import moment from "moment";

import { PLAN_IDS, type PlanId } from "../domain/billing";

/** The same in App Store Connect and in the Play Console. */
export function productIdOf(plan: PlanId): string {
  return `app.routereceipt.pro.${plan}`;
}

export function planOf(productId: string): PlanId | undefined {
  return PLAN_IDS.find((plan) => productIdOf(plan) === productId);
}

/** `period` is an ISO 8601 duration, such as P1W. */
export function daysIn(period: string): number {
  return Math.round(moment.duration(period).asDays());
}
