import { createLogger } from '~/services/platform/loggerAdapter';

it('writes an error with its cause', () => {
  const output = { warn: jest.fn(), error: jest.fn() };
  const cause = new Error('ENOSPC');

  createLogger(output).logError('Write failed', cause);

  expect(output.error).toHaveBeenCalledWith('Write failed', cause);
});

it('writes only the message of a warning that has no cause', () => {
  const output = { warn: jest.fn(), error: jest.fn() };

  createLogger(output).logWarning('Send failed');

  expect(output.warn.mock.calls).toEqual([['Send failed']]);
});
