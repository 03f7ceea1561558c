import type { FakeLink, SentMessage } from '../../../dev/push-fake';

/** Returns a list that collects the messages sent from now on: all, or those with `topic`. */
export function recordMessages(link: FakeLink, topic?: string): SentMessage[] {
  const messages: SentMessage[] = [];
  link.onSend((message) => {
    if (topic === undefined || message.topic === topic) messages.push(message);
  });
  return messages;
}

/** Drops the messages with `topic` until the returned function delivers them. */
export function holdMessages(link: FakeLink, topic: string): () => void {
  const messages: SentMessage[] = [];
  const unsubscribe = link.onSend((message) => {
    link.setFaults({ dropRate: message.topic === topic ? 1 : 0 });
    if (message.topic === topic) messages.push(message);
  });
  return () => {
    unsubscribe();
    link.setFaults({});
    messages.forEach((message) => link.deliverMessage(message));
  };
}
