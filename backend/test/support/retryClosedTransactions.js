import { GrpcStatus } from 'firebase-admin/firestore';

/**
 * The SDK retries a transaction that Firestore reports as expired. The emulator words that error
 * differently when a read times out on a lock, so this marks its error as retryable too.
 */
export const retryClosedTransactions = (db) => {
    const runTransaction = db.runTransaction.bind(db);
    db.runTransaction = (execute, options) =>
        runTransaction(async (transaction) => {
            try {
                return await execute(transaction);
            } catch (error) {
                if (error.message.includes('Transaction is invalid or closed')) {
                    error.code = GrpcStatus.ABORTED;
                }
                throw error;
            }
        }, options);
};
