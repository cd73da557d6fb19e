/** A refused action. Its message is written for the user, and screens show it as it is. */
export class UserError extends Error {}
