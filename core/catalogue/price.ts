/** A unit's discount, rounded half up, so that the price shown times the quantity is what is paid. */
export function unitDiscount(pricePaise: number, discountPct: number): number {
  return Math.floor((pricePaise * discountPct + 50) / 100);
}

/** How far the price shown is below the MRP. Only a free item reads as 100% off. */
export function percentOffMrp(salePricePaise: number, mrpPaise: number): number {
  return Math.min(Math.round(((mrpPaise - salePricePaise) * 100) / mrpPaise), 99);
}
