import type * as en from '../en/common';

export const common: typeof en.common = {
  appName: 'Lulltap',
  back: 'Voltar',
  cancel: 'Cancelar',
  delete: 'Apagar',
  done: 'Concluir',
  retry: 'Tentar de novo',
  loading: 'A carregar',
  loadFailed: 'Não foi possível ler estes dados. Nada se perdeu.',
  changeFailed: 'Não foi possível guardar a alteração. Liberte espaço e tente de novo.',
  setAside_one:
    '{{count}} item guardado estava ilegível e foi posto de parte. O resto está a salvo.',
  setAside_other:
    '{{count}} itens guardados estavam ilegíveis e foram postos de parte. O resto está a salvo.',
};

export const startup: typeof en.startup = {
  title: 'O Lulltap não arrancou',
  storage: 'Não foi possível abrir o armazenamento. As suas sessões não foram alteradas.',
  newer:
    'As suas sessões foram guardadas por um Lulltap mais recente. Atualize a app para as abrir.',
};

export const units: typeof en.units = {
  seconds: '{{seconds}} s',
  minutes: '{{minutes}} min',
  minutesSeconds: '{{minutes}} min {{seconds}} s',
  bpm: '{{bpm}} bpm',
  spokenMinutes_one: '{{count}} minuto',
  spokenMinutes_other: '{{count}} minutos',
  sessions_one: '{{count}} sessão',
  sessions_other: '{{count}} sessões',
  partOf: '{{part}} de {{whole}}',
};
