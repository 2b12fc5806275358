/** Every throttle whose count is shared between processes. An `address` is the caller's IP address. */
export const allowances = {
  analyses: (businessId: string) => ({ key: ['analyses', businessId], attempts: 600, minutes: 60 }),
  imageUploads: (businessId: string) => ({ key: ['images', businessId], attempts: 600, minutes: 60 }),
  invitationCodes: (address: string) => ({ key: ['invitation', address], attempts: 200, minutes: 15 }),
  invitationMails: (businessId: string) => ({
    key: ['invitation-mail', businessId],
    attempts: 300,
    minutes: 60,
  }),
  loginsByAddress: (address: string) => ({ key: ['login', address], attempts: 200, minutes: 15 }),
  loginsByEmail: (email: string) => ({ key: ['login', email], attempts: 50, minutes: 15 }),
  loginsByEmailAndAddress: (email: string, address: string) => ({
    key: ['login', email, address],
    attempts: 10,
    minutes: 15,
  }),
  ownPassword: (staffId: string) => ({ key: ['password', staffId], attempts: 10, minutes: 15 }),
  resetCodes: (address: string) => ({ key: ['reset-password', address], attempts: 200, minutes: 15 }),
  resetMailsByAddress: (address: string) => ({
    key: ['forgot-password', address],
    attempts: 100,
    minutes: 60,
  }),
  resetMailsByEmail: (email: string) => ({ key: ['forgot-password', email], attempts: 5, minutes: 60 }),
};
