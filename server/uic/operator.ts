export interface UicCard {
  number: string;
  /** The buyer's phone, so that the operator can refuse a card that is someone else's. */
  phone: string;
}

/** A method throws when the operator cannot be reached. `refused` is a definite no. */
export interface UicOperator {
  balance(card: UicCard): Promise<{ balancePaise: number } | 'refused'>;
  /** Asking again with the same `reference` must repeat the first answer, and credit nothing more. */
  credit(
    card: UicCard,
    recharge: { reference: string; amountPaise: number },
  ): Promise<'credited' | 'refused'>;
}
