import type * as en from '../en/history';

export const calendar: typeof en.calendar = {
  previous: 'Mês anterior',
  next: 'Mês seguinte',
  thisMonth: 'Voltar a este mês',
  day: '{{date}}: {{minutes}}',
  today: 'Hoje, {{date}}: {{minutes}}',
  empty: 'Comece a sua primeira sessão no relógio.',
  emptyHint:
    'Cada dia de prática fica marcado aqui. Sem relógio à mão? O telemóvel também dá toques.',
  minutes: 'Minutos',
  sessions: 'Sessões',
  days: 'Dias',
  breathe: 'Respirar no telemóvel',
};

export const day: typeof en.day = {
  empty: 'Sem sessões neste dia.',
  emptyHint: 'Os dias sombreados no calendário têm sessões.',
};

export const detail: typeof en.detail = {
  when: '{{date}}, {{time}}',
  calm: 'Nível de calma',
  on: { phone: 'No telemóvel', watch: 'No relógio' },
  delete: 'Apagar sessão',
  deleteTitle: 'Apagar esta sessão?',
  deleteBody: 'Será removida do telemóvel e do relógio. Não é possível desfazer.',
  gone: 'Esta sessão foi apagada.',
};

export const insights: typeof en.insights = {
  title: 'Análise',
  logged: '{{logged}} de {{needed}} sessões registadas',
  loggedHint: 'Complete sessões com dados cardíacos para ver o efeito de cada padrão.',
  endedEarly_one: '{{count}} sessão não conta porque terminou mais cedo.',
  endedEarly_other: '{{count}} sessões não contam porque terminaram mais cedo.',
  withoutHeart_one: '{{count}} sessão não conta porque não tem variação cardíaca medida.',
  withoutHeart_other: '{{count}} sessões não contam porque não têm variação cardíaca medida.',
  ranking: 'Variação cardíaca média',
  noneRanked: 'Um padrão entra na lista quando tem 3 sessões.',
  needs_one: '{{name}} precisa de mais {{count}} sessão.',
  needs_other: '{{name}} precisa de mais {{count}} sessões.',
  dots: 'As últimas sessões vão de {{low}} a {{high}} bpm',
  dotsHint:
    'Cada ponto é uma das últimas 50 sessões do padrão. A barra é a média, e a linha fina é a variação zero.',
  winner: '{{name}} é o que mais acalma',
  winnerHint: 'Entre os padrões com 10 ou mais sessões, a vantagem é maior do que o acaso explica.',
  tooEarly: 'Ainda é cedo para saber o que mais acalma',
  tooEarlyHint:
    'O ritmo cardíaco varia alguns batimentos por si só. Os padrões são comparados ao chegarem a 10, 20, 40… sessões medidas.',
  calmRanking: 'A calma que sentiu',
  calmEmpty: 'Avalie 3 sessões de um padrão para o ver aqui. Não precisa de dados cardíacos.',
  ratings_one: '{{count}} avaliação',
  ratings_other: '{{count}} avaliações',
  weekly: 'Minutos por semana',
  weeklyChart: 'Minutos por semana desde {{date}}: {{minutes}}',
  weeklyEmpty: 'Pratique, e as últimas doze semanas aparecem aqui.',
  thisWeek: 'Esta semana',
};

export const ladder: typeof en.ladder = {
  title: 'Uma expiração mais longa',
  hint: 'Complete um degrau por inteiro em cinco dias diferentes, seguidos ou não. As sessões avaliadas com 1 ou 2 não contam.',
  days: '{{days}} de {{needed}} dias',
  earned: 'Alcançado',
  current: 'O seu degrau',
};

export const breathe: typeof en.breathe = {
  title: 'Respirar',
  healthOffer:
    'As sugestões podem usar a sua VFC, sono e atividade. Tudo fica nos seus dispositivos.',
};

export const editor: typeof en.editor = {
  yours: 'Os seus padrões',
  yoursEmpty: 'Crie o seu próprio ritmo. Aparece também no relógio.',
  new: 'Novo padrão',
  edit: 'Editar padrão',
  editNamed: 'Editar {{name}}',
  name: 'Nome',
  phase: 'Fase {{number}}',
  seconds: 'Segundos',
  secondsOf: 'Segundos da fase {{number}}',
  addPhase: 'Adicionar fase',
  removePhase: 'Remover a fase {{number}}',
  defaultCycles: 'Ciclos predefinidos',
  preview: 'Sentir',
  stopPreview: 'Parar',
  save: 'Guardar',
  fixFirst: 'Corrija primeiro os campos assinalados.',
  delete: 'Apagar padrão',
  deleteTitle: 'Apagar este padrão?',
  deleteBody: 'As sessões que fez com ele ficam no histórico.',
  discardTitle: 'Descartar as alterações?',
  discardBody: 'Ainda não foram guardadas.',
  discard: 'Descartar',
  nameFault: { blank: 'Dê um nome ao padrão.', tooLong: 'Use no máximo 40 caracteres.' },
  secondsFault: {
    blank: 'Indique os segundos, de 0,5 a 20.',
    notANumber: 'Indique um número como 4 ou 5,5.',
    outOfRange: 'Uma fase dura de 0,5 a 20 segundos.',
  },
  shapeFault: {
    phaseCount: 'Um padrão tem de 2 a 8 fases.',
    needsBothWays: 'Um padrão precisa de uma inspiração e de uma expiração.',
  },
};
