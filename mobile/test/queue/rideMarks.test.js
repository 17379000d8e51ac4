import { saveRideMark } from '../../src/api/shuttle';
import { buildRideEntry } from '../../src/queue/entries';
import { createTestAcademy } from '../support/academy';
import { startClient } from '../support/client';

/** Holds the commit of the next Firestore transaction until `operation()` has resolved. */
const runBeforeNextCommit = (operation) => {
    const { open, send } = XMLHttpRequest.prototype;
    const openSpy = jest.spyOn(XMLHttpRequest.prototype, 'open');
    openSpy.mockImplementation(function (method, url, ...args) {
        if (url.includes(':commit')) {
            openSpy.mockRestore();
            this.send = (body) => operation().then(() => send.call(this, body));
        }
        open.call(this, method, url, ...args);
    });
};

test('reports no refusal when an earlier attempt commits just before its retry', async () => {
    const academy = await createTestAcademy();
    const { rideEvent } = await academy.addRun(await academy.addStudent());
    const { firebase, queue } = await startClient(academy.instructor);
    const { payload: mark } = buildRideEntry(queue, rideEvent, {
        state: 'onBoard',
        by: academy.instructor.authUserId,
    });
    const earlierClient = await startClient(academy.instructor);
    const sendEarlierAttempt = jest.fn(() => saveRideMark(earlierClient.firebase, mark));
    runBeforeNextCommit(sendEarlierAttempt);
    // The SDK logs the denied commit.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    const result = await saveRideMark(firebase, mark);

    expect(sendEarlierAttempt).toHaveBeenCalledTimes(1);
    expect(result).toEqual({ status: 'applied' });
});
