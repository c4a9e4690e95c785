import {expect} from 'vitest';

export default {
  getHealth: {
    arrange: () => ({}),
    expectAnyCaller: response => expect(response.body).toEqual({status: 'ok'}),
  },
  getOperator: {
    arrange: () => ({}),
    expectAnyCaller: response =>
      expect(response.body).toEqual({name: null, email: null, backupRetentionDays: null}),
  },
};
