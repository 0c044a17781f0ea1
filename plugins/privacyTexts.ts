/** What iOS shows when it asks for health access, by language. */
export const HEALTH_USAGE_TEXTS = {
  en: {
    NSHealthShareUsageDescription:
      'Lulltap reads heart rate to show how it changed during a session, and HRV, sleep and active energy to suggest a pattern. This data stays on your devices.',
    NSHealthUpdateUsageDescription:
      'To follow your heart rate, the watch app runs a session as a workout. Lulltap discards the workout when the session ends.',
  },
  pt: {
    NSHealthShareUsageDescription:
      'O Lulltap lê a frequência cardíaca para mostrar como variou durante uma sessão, e a VFC, o sono e a energia ativa para sugerir um padrão. Estes dados ficam nos seus dispositivos.',
    NSHealthUpdateUsageDescription:
      'Para acompanhar a sua frequência cardíaca, a aplicação do relógio executa a sessão como um treino. O Lulltap descarta o treino quando a sessão termina.',
  },
};
