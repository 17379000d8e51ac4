import { bindCallable } from './firebase';

export const getServerTime = bindCallable('getServerTime');
