import type * as en from '../en/practice';

export const patterns: typeof en.patterns = {
  sleep478: { name: '4-7-8', purpose: 'Para dormir' },
  box: { name: 'Quadrada', purpose: 'Para focar' },
  coherent: { name: 'Coerente', purpose: 'Lenta e regular' },
  sigh: { name: 'Suspiro', purpose: 'Alívio rápido' },
  calm46: { name: 'Calma 4-6', purpose: 'Expiração longa' },
  calm47: { name: 'Calma 4-7', purpose: 'Mais longa' },
  calm48: { name: 'Calma 4-8', purpose: 'A mais longa' },
  driftOff: { name: 'Adormecer', purpose: 'Até ao sono' },
};

export const phases: typeof en.phases = {
  inhale: { name: 'Inspire', short: 'Inspire' },
  inhale2: { name: 'Inspire mais', short: 'Mais' },
  hold: { name: 'Segure', short: 'Segure' },
  exhale: { name: 'Expire', short: 'Expire' },
  holdEmpty: { name: 'Aguarde', short: 'Aguarde' },
};

export const home: typeof en.home = {
  suggestedLabel: 'Sugestão: {{name}}. {{reason}}',
  bedtime: 'Modo noite',
  patterns: 'Padrões',
  reason: '{{dayPart}}, {{rule}}',
  dayPart: { morning: 'Manhã', afternoon: 'Tarde', evening: 'Fim do dia', night: 'Noite' },
  rule: {
    night: 'hora de dormir',
    lowHrv: 'VFC baixa',
    shortSleep: 'dormiu pouco',
    activeDay: 'dia ativo',
    daytime: 'alívio rápido',
    steady: 'começo sereno',
    unwind: 'hora de relaxar',
  },
  unsaved_one: 'Há uma sessão por guardar.',
  unsaved_other: 'Há {{count}} sessões por guardar.',
};

export const setup: typeof en.setup = {
  start: 'Começar',
  startFailed: 'A sessão não começou. Tente de novo.',
  cycles: 'Ciclos',
  fewerCycles: 'Menos ciclos',
  moreCycles: 'Mais ciclos',
  crownSetsCycles: 'Definir os ciclos com a coroa, agora {{cycles}}',
  length: 'Dura {{length}}',
  tooShort: 'Com menos de 20 s não fica guardada.',
  capped: 'Uma sessão termina aos 60 minutos.',
  hapticOnly: 'Só toques',
  hapticOnlyHint: 'Ecrã preto, e apenas os toques.',
  lockedByBedtime: 'Ativo à noite',
  override: 'Ignorar desta vez',
  driftOff: 'Abranda a cada respiração até 4-8, os toques esbatem-se, e acaba às escuras.',
};

export const session: typeof en.session = {
  settle: 'Acomode-se',
  paused: 'Em pausa',
  pause: 'Pausar',
  resume: 'Retomar',
  end: 'Terminar',
  showControls: 'Mostrar controlos',
  hideControls: 'Ocultar controlos',
  noHaptics: 'Os toques falharam',
  pausedBy: {
    background: 'Os toques param quando o Lulltap sai do ecrã.',
    interrupted: 'Uma chamada, o bloqueio ou outra app parou os toques.',
  },
};

export const summary: typeof en.summary = {
  completed: 'Completa',
  ended_early: 'Incompleta',
  show: 'Mostrar resumo',
  duration: 'Duração',
  cycles: 'Ciclos',
  tooShort: 'Curta demais para guardar',
  saveFailed: 'Não foi possível guardar esta sessão. Fica aqui para tentar de novo.',
  calmQuestion: 'Quanta calma sente?',
  calmScale: '1 é tensão, 5 é muita calma',
  ladderProgress: '{{name}}: {{days}} de {{needed}} dias',
  ladderEarned: '{{name}} alcançada',
};

export const heart: typeof en.heart = {
  start: 'No início',
  end: 'No fim',
  noData: 'Sem dados cardíacos',
  unavailable: 'Dados cardíacos indisponíveis',
  tooShort: 'Curta demais para medir a variação',
  gaps: 'Poucas leituras para medir a variação',
  sparkline:
    'Gráfico do ritmo cardíaco: de {{first}} a {{last}} bpm, mínimo {{low}}, máximo {{high}}',
};

export const garden: typeof en.garden = {
  title: 'Jardim',
  weekTotal: '{{minutes}} min na semana',
  plot: '{{day}}: {{minutes}}, fase {{stage}}, {{plant}}',
  stages: { 0: 'uma semente', 1: 'um rebento', 2: 'com folhas', 3: 'em botão', 4: 'em flor' },
  hint: 'A planta de cada dia brota com 1 minuto e floresce com 20.',
};

export const lesson: typeof en.lesson = {
  title: 'Aprender os toques',
  offer: 'Primeira vez? Leva meio minuto.',
  notNow: 'Agora não',
  intro: 'Sinta cada toque, para poder seguir de olhos fechados.',
  safety: 'Sente-se ou deite-se. Nunca pratique a conduzir ou na água. Pare se sentir tonturas.',
  play: 'Reproduzir',
  stop: 'Parar',
  topics: {
    inhale: { feel: 'Um toque', meaning: 'Inspire' },
    tick: { feel: 'Tiques leves', meaning: 'Continue' },
    inhale2: { feel: 'Um toque seco', meaning: 'Inspire mais um pouco' },
    hold: { feel: 'Dois toques', meaning: 'Segure' },
    exhale: { feel: 'Um toque longo', meaning: 'Expire' },
    finish: { feel: 'Vários toques', meaning: 'Terminou' },
  },
};
