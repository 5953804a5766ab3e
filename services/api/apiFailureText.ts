import type { ApiFailure } from './apiClient';

/** Describes the cause of a failure to the coach. The caller's title names the action. */
export function describeApiFailure(failure: ApiFailure): string {
  switch (failure.kind) {
    case 'offline':
      return 'No connection. Check your signal or Wi-Fi, then try again.';
    case 'timeout':
      return 'The connection is too slow. Try again with a better signal.';
    case 'unauthorized':
      return "This phone isn't allowed to do that.";
    case 'notFound':
      return "It's no longer on the server.";
    case 'preconditionFailed':
      return 'The cloud holds a different backup.';
    case 'tooLarge':
      return "It's too large to upload.";
    case 'rateLimited':
      return 'Too many tries. Wait a minute, then try again.';
    case 'dailyLimit':
      return "This network has reached today's upload limit. Try again tomorrow, or on another network.";
    case 'invalidRequest':
      return `The server refused it. ${failure.message}`;
    case 'invalidResponse':
      return "The server's answer couldn't be read. If this Wi-Fi needs a sign-in, do that first.";
    case 'serverError':
      return 'The server has a problem. Try again in a few minutes.';
  }
}
