/** A fault of the whole file. Like a callable's refusal, it has the `details` that `toFailure` reads. */
export class RosterFileError extends Error {
    constructor(errorCode, values) {
        super(`The roster was refused with errorCode=${errorCode}`);
        this.details = { errorCode, ...values };
    }
}
