/** Answers the next `fetch` whose URL contains `urlPart` with `respond(sendRequest)`. */
export const interceptRequest = (urlPart, respond) => {
    const originalFetch = global.fetch;
    const fetchSpy = jest.spyOn(global, 'fetch').mockImplementation((url, options) => {
        const sendRequest = () => originalFetch(url, options);
        if (!url.includes(urlPart)) {
            return sendRequest();
        }
        fetchSpy.mockRestore();
        return respond(sendRequest);
    });
};
