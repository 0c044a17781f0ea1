import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: 'Definições',
  openSystem: 'Abrir as definições do sistema',
  openSystemFailed: 'As definições do sistema não abriram. Procure o Lulltap nas Definições.',
  evening: {
    title: 'Noite',
    reminder: 'Lembrete para relaxar',
    reminderHint: 'Uma notificação por dia.',
    reminderTime: 'Hora do lembrete',
    denied: 'Notificações desativadas nas definições do sistema.',
    allow: 'Abrir as notificações',
    refused: 'O telemóvel não aceitou o lembrete. Tente de novo.',
    bedtime: 'Modo noite',
    bedtimeHint: 'As sessões são só com toques até às {{end}}.',
    bedtimeStart: 'Início da noite',
    bedtimeRefused: 'O modo noite acaba às {{end}} e não pode começar a essa hora. Escolha outra.',
  },
  taps: {
    title: 'Toques',
    guidance: 'Tiques entre toques',
    guidanceLevels: { always: 'Sempre', fading: 'A esbater', phasesOnly: 'Nunca' },
    guidanceHints: {
      always: 'Um tique leve marca cada segundo ao inspirar e ao expirar.',
      fading: 'Os tiques esbatem-se ao longo da sessão, e a contagem fica consigo.',
      phasesOnly: 'Só o início de cada fase tem toque.',
    },
    strength: 'Força dos toques',
    strengths: { soft: 'Suave', medium: 'Média', strong: 'Forte' },
    strengthHint: 'No Apple Watch, a força vem das definições de som e sinais hápticos do relógio.',
    tones: 'Sons suaves',
    tonesHint: 'A cada toque, quando respira com o telemóvel.',
  },
  theme: { title: 'Aspeto', system: 'Sistema', light: 'Claro', dark: 'Escuro' },
  health: {
    title: 'Dados de saúde',
    allow: 'Permitir o acesso',
    granted: 'Acesso permitido',
    heartDenied: 'Sem acesso ao ritmo cardíaco',
    asked: 'Acesso pedido',
    notAsked: 'Por configurar',
    denied: 'Acesso recusado',
    noStore: 'Sem app de saúde',
    unknown: 'Não foi possível verificar',
    hints: {
      granted: 'Entre ritmo cardíaco, VFC, sono e energia ativa, o Lulltap lê o que permitiu.',
      heartDenied:
        'As sessões neste telemóvel decorrem sem dados cardíacos. As sugestões usam o que permitiu.',
      asked:
        'A app Saúde não diz às apps o que permitiu. Se faltarem dados cardíacos, verifique lá.',
      notAsked: 'Com ritmo cardíaco, VFC, sono e energia ativa, o Lulltap pode sugerir um padrão.',
      denied: 'As sessões continuam a funcionar, e as sugestões seguem a hora do dia.',
      noStore: 'Não está instalada, ou precisa de atualização. As sessões continuam a funcionar.',
      unknown: 'A app de saúde não respondeu. As sessões continuam a funcionar.',
    },
  },
  watch: {
    title: 'Relógio',
    connected: 'Ligado',
    unreachable: 'Fora de alcance',
    noPeer: 'Nenhum relógio com o Lulltap',
    lastSync: 'Última sincronização: {{when}}',
    neverSynced: 'Ainda não sincronizou',
    nothingWaiting: 'Nada em espera.',
    waiting_one: '{{count}} alteração à espera do relógio.',
    waiting_other: '{{count}} alterações à espera do relógio.',
    syncNow: 'Sincronizar agora',
  },
  data: {
    title: 'Os seus dados',
    hint: 'Não há cópia na nuvem. Guarde uma cópia de segurança para levar o histórico para outro telemóvel.',
    exportCsv: 'Exportar CSV',
    backUp: 'Criar cópia de segurança',
    restore: 'Restaurar uma cópia',
    working: { exportCsv: 'A exportar', backUp: 'A criar a cópia', restore: 'A restaurar' },
    failed: {
      deleteAll: 'Não foi possível apagar tudo. Tente de novo.',
      exportCsv: 'Não foi possível exportar. Liberte espaço e tente de novo.',
      backUp: 'Não foi possível criar a cópia. Liberte espaço e tente de novo.',
      restore:
        'O restauro parou: o ficheiro não pôde ser lido, ou falta espaço. Nada se perdeu, e pode tentar de novo.',
    },
    restored_one: 'Restaurado. Foi adicionada {{count}} sessão.',
    restored_other: 'Restaurado. Foram adicionadas {{count}} sessões.',
    restoredNothing: 'Restaurado. Não havia sessões novas a adicionar.',
    refused: {
      empty: 'O ficheiro está vazio. Nada foi alterado.',
      cutOff: 'A cópia está cortada antes do fim. Nada foi alterado.',
      foreign: 'O ficheiro não é uma cópia do Lulltap. Nada foi alterado.',
      damaged: 'A cópia está danificada. Nada foi alterado.',
      newer: 'A cópia é de um Lulltap mais recente. Atualize primeiro a app. Nada foi alterado.',
      tooLarge: 'O ficheiro excede o limite de 100 MB. Nada foi alterado.',
    },
    deleteAll: 'Apagar todos os dados',
    deleteAllTitle: 'Apagar todos os dados?',
    deleteAllBody:
      'Todas as sessões, padrões e definições serão removidos do telemóvel e do relógio. Só uma cópia de segurança os pode repor.',
    deleteAllConfirm: 'Apagar tudo',
    deleted: 'Todos os dados foram apagados.',
    clearWaiting: 'Apagados neste telemóvel. À espera de que o relógio apague os seus.',
  },
  about: {
    title: 'Sobre',
    disclaimer:
      'O Lulltap é uma ferramenta de respiração, não um dispositivo médico. Os dados cardíacos são apenas informativos. Em caso de doença cardíaca ou pulmonar, ou de gravidez, fale com um médico antes de suster a respiração.',
    version: 'Versão {{version}}',
  },
};

export const reminder: typeof en.reminder = {
  title: 'Hora de relaxar',
  body: 'Umas respirações lentas antes de dormir?',
  channelName: 'Lembrete para relaxar',
};

export const privacy: typeof en.privacy = {
  title: 'Privacidade',
  topics: {
    local: {
      title: 'Os seus dados ficam consigo',
      body: 'O Lulltap não tem conta, servidor, publicidade nem estatísticas de utilização, e não se liga à rede. As sessões e definições ficam no telemóvel e no relógio, fora das cópias na nuvem.',
    },
    health: {
      title: 'O que lê',
      body: 'Com a sua permissão: o ritmo cardíaco, para mostrar como correu a sessão, e a VFC, o sono e a energia ativa, para sugerir um padrão. O ritmo cardíaco é guardado com a sessão. O relógio guarda apenas os poucos valores de que a sugestão precisa.',
    },
    link: {
      title: 'Entre o telemóvel e o relógio',
      body: 'Os dois comunicam pela ligação da Apple ou da Google. No Wear OS, o Lulltap só envia para um dispositivo que o sistema indica estar por perto, e nunca usa a sincronização que a Google copia para a nuvem. Mas é o sistema que escolhe o caminho: se o Bluetooth falhar nesse instante, a Google pode passar uma mensagem pelos seus servidores, e nenhuma app o pode impedir. A Google afirma que essas mensagens são encriptadas de ponta a ponta.',
    },
    files: {
      title: 'Os ficheiros que cria',
      body: 'Uma exportação ou cópia de segurança contém as suas sessões e ritmos cardíacos, sem encriptação. Só vai para onde a enviar.',
    },
    erase: {
      title: 'Apagar',
      body: 'Ao apagar uma sessão, ou todos os dados, apaga-os nos dois dispositivos. Os ficheiros que partilhou e os registos da sua app de saúde não são alterados.',
    },
  },
};
