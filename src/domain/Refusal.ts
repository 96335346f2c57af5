/** A request that the rules turn down. Its message is written for the owner. */
export class Refusal extends Error {}
