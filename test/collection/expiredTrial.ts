export const EXPIRED_TRIAL_DOCUMENTS = {
  installation: {
    installId: "00000000-0000-4000-8000-000000000001",
    trialStartedAt: Date.parse("2026-01-01"),
  },
};
