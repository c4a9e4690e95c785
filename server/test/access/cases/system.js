import {expect} from 'vitest';

export default {
  getHealth: {
    arrange: () => ({}),
    expectAnyCaller: response => expect(response.body).toEqual({status: 'ok'}),
  },
};
