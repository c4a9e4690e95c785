export const TEST_LOGIN = {email: 'runner@ridgepace.test', password: 'ridgepace-dev'};
