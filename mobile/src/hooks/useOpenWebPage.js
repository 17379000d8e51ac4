import { useRuntime } from './useRuntime';

/** Returns the function that opens a page of the web service, such as `staff`, in the browser. */
export const useOpenWebPage = () => {
    const { device, webServiceUrl } = useRuntime();
    return (page) => device.openUrl(`${webServiceUrl}#/${page}`);
};
