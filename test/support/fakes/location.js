/** `answer` is what the user chooses in the system's permission prompt. */
export function createFakeLocation({ permission = 'granted', answer = 'granted' } = {}) {
  const fake = {
    permission,
    getPermission: async () => fake.permission,
    requestPermission: jest.fn(async () => {
      fake.permission = answer;
      return answer;
    }),
    openSettings: jest.fn(async () => {}),
    getPosition: jest.fn(async () => ({ lat: 51.501, lng: -0.12 })),
  };
  return fake;
}
