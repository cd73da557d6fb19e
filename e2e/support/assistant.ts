import type { Phone } from './Phone';

export const QUESTION_FIELD = 'Ask about your business';

export async function openAssistant(phone: Phone): Promise<Phone> {
  await phone.openMenuItem('Assistant');
  return phone;
}

export async function askQuestion(phone: Phone, question: string) {
  await phone.fill(QUESTION_FIELD, question);
  await phone.tap('Send question');
}
