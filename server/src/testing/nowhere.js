// fetch refuses port 9 without connecting, so no test can reach a real provider by accident.
export const NOWHERE = 'http://127.0.0.1:9';
