import type * as en from '../en/appleWatch';

export const appleWatch: typeof en.appleWatch = {
  tracking: {
    question: 'Medir o ritmo cardíaco?',
    cost: 'Para medir, cada sessão decorre como um treino. Isso pode mexer nos anéis de Atividade e terminar outro treino. Nenhum treino é guardado.',
    accept: 'Medir',
    decline: 'Não medir',
    later: 'Os toques funcionam de qualquer forma. Pode mudar isto nas Definições.',
    setting: 'Medir ritmo cardíaco',
    refused: 'O Lulltap não pode iniciar treinos. Autorize-os nas definições de Saúde do relógio.',
    isOff: 'A medição do ritmo cardíaco está desativada nas Definições.',
  },
  silentMode: {
    title: 'Toques sem som',
    hint: 'Cada toque também emite um som, exceto no modo silencioso. Prima o botão lateral e toque no sino.',
  },
  interrupted: 'Os toques pararam porque saiu do Lulltap, ou outra app o interrompeu.',
  secondInhaleFeel: 'Um tremor breve',
  complication: { title: 'Respirar', action: 'Começar o padrão sugerido' },
};
