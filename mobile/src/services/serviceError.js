// A refusal by a service's rules. Screens explain it by its `code`; it is not logged as a fault.

export class ServiceError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "ServiceError";
    this.code = code;
  }
}
