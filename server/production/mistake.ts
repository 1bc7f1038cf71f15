/** Something that the operator can put right. It is printed as it stands, without a stack. */
export class Mistake extends Error {}
