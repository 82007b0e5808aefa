interface OneTimeCodeColumns {
  businessId: string;
  codeHash: string;
  expiresAt: Date;
}

export interface InvitationTables {
  invitations: OneTimeCodeColumns & {
    id: string;
    email: string;
    /** The `UserAccess` that the invited user receives. */
    accessJson: string;
  };
  passwordResets: OneTimeCodeColumns & {userId: string};
}
