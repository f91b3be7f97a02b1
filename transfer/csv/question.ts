export type Topic = 'date column' | 'odometer column' | 'car' | 'date order';

/** Something that the file cannot tell. Each option comes with examples from the file. */
export interface Question {
  kind: 'question';
  topic: Topic;
  options: { answer: string; label: string; examples: string[] }[];
}

export type Answers = Partial<Record<Topic, string>>;

export const EXAMPLES_SHOWN = 3;
