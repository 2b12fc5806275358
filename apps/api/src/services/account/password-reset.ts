export async function mailPasswordReset(): Promise<void> {}
