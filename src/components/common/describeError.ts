import { UserError } from '../../domain/UserError';
import { ApiError, NetworkError } from '../../services/api';
import type { ErrorCode } from '../../types/api';

const SERVER_PROBLEM = 'Inkroute is having trouble right now. Try again in a moment.';
const INVALID_VALUE = 'One of the values isn’t allowed. Check it and try again.';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_request: INVALID_VALUE,
  invalid_record: INVALID_VALUE,
  request_too_large: 'That’s too large to send. A file can be up to 50 MB.',
  unauthorized: 'Your session has ended. Sign in again.',
  account_deleted: 'This account was deleted.',
  invalid_code: 'That code is wrong or has expired. Try again, or ask for a new one.',
  rate_limited: 'That’s too many tries for now. Wait a while and try again.',
  not_found: 'That’s no longer there.',
  cursor_ahead: 'The server has less than this phone does, so syncing has stopped.',
  missing_reference: 'It belongs to something that was deleted or never saved.',
  duplicate_company: 'You already have a company with this name.',
  company_in_use: 'This company has orders or invoices, so it can’t be deleted.',
  invoice_locked: 'This invoice was already sent or voided, so it can’t be edited.',
  invoice_void: 'This invoice was voided.',
  invoice_has_payments: 'This invoice has a payment, so it can’t be voided.',
  charge_already_invoiced: 'This signing is already on another invoice.',
  payment_exceeds_balance:
    'With what was recorded on another device, this is more than the invoice’s balance.',
  journal_immutable: 'A journal entry can’t be changed or deleted. Amend it instead.',
  journal_version_conflict: 'This journal entry was also saved on another device.',
  journal_chain_broken: 'This amendment doesn’t follow from the entry’s latest version.',
  file_empty: 'That file is empty.',
  file_corrupt: 'That file is damaged and can’t be read.',
  file_encrypted: 'That PDF is protected by a password. Save a copy without one and try again.',
  file_unsupported: 'That kind of file isn’t supported. Use a PDF, a photo or a saved email.',
  image_too_large: 'That picture has too many pixels to read. Try a screenshot of it.',
  missing_recipient: 'Add a valid billing email before you send this invoice.',
  mail_failed: 'The email couldn’t be sent. Check the address and try again.',
  unavailable: SERVER_PROBLEM,
  internal: SERVER_PROBLEM,
};

/** Returns the server's reason in the user's words. The server's own message is technical. */
export function describeErrorCode(code: ErrorCode): string {
  return MESSAGES[code] ?? SERVER_PROBLEM;
}

/** Returns any thrown error in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) {
    return error.message;
  }
  if (error instanceof ApiError) {
    return describeErrorCode(error.body.code);
  }
  if (error instanceof NetworkError) {
    return error.isTimeout
      ? 'That took too long. Check your signal and try again.'
      : 'Needs connection. Try again when you’re back online.';
  }
  return 'That didn’t work on this phone. Check that it has free space, then try again.';
}
