export interface ConversationTurn {
  question: string;
  answer: string;
}

/** The text that the model receives. The fields are ordered from the least to the most often changing. */
export interface CoachContext {
  /** The completed weeks. */
  weeklySummaries: string;
  /** The user's settings, patterns, challenges, current week and recent days. */
  recentJournal: string;
  /** Oldest first. */
  conversation: ConversationTurn[];
  /** The meals before the recent days that match `question`. */
  matchingMeals: string;
  question: string;
}

/** Unreviewed model output. `reviewModelReply` decides what the user sees. */
export interface ModelReply {
  body: string;
  /** References from the context, such as `e12`. */
  citedReferences: string[];
  nextStep: string | null;
  isMedicalTopic: boolean;
  isCrisis: boolean;
  tokenCount: number;
}

export interface CoachModel {
  /** Rejects on every failure, and within 30 s. The error contains no journal content. */
  generateReply(context: CoachContext): Promise<ModelReply>;
}
