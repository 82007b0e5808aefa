export const SETUP_CODE = 'dev-setup';

/** Returns the variables that point the production server at local services. `PORT` 0 picks a free port. */
export function createServerEnvironment(
  databaseUrl: string,
  smtpUrl: string,
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    APP_SECRET: 'development-only-secret-0123456789abcdef',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Dueback <mail@dueback.example>',
    PORT: '0',
    SETUP_CODE,
    OUTBOUND_ALLOWED_IPS: '127.0.0.1',
  };
}
