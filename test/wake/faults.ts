export const rejectOperation = () => Promise.reject(new Error("Simulated failure"));

export const hangOperation = () => new Promise<never>(() => undefined);
