// A phone has no address to put right before the router starts.
export {};
