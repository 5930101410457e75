import type { actions as english } from '@/i18n/en/actions';

export const actions: typeof english = {
    spb: {
        succeeded: 'Transferência de {{amount}} para {{name}} aprovada',
        currentStatus: 'A transferência de {{amount}} para {{name}} agora está {{status}}',
        failed: 'A transferência de {{amount}} para {{name}} está com erro',
        unconfirmedTitle: 'Esta aprovação pode ter sido feita.',
        unconfirmedMessage: 'O servidor não respondeu. Verifique a situação antes de aprovar novamente.',
        missing:
            'Uma aprovação ({{time}}) ficou sem confirmação, e a transferência de {{date}} não está mais na lista. Confira no sistema financeiro.'
    },
    pix: {
        succeeded: 'Pix de {{amount}} pago a {{name}}',
        currentStatus: 'O Pix de {{amount}} para {{name}} agora está {{status}}',
        failed: 'O Pix de {{amount}} para {{name}} não foi efetivado',
        unconfirmedTitle: 'Este pagamento pode ter sido feito.',
        unconfirmedMessage: 'O servidor não respondeu. Verifique a situação antes de pagar novamente.',
        missing:
            'Um pagamento ({{time}}) ficou sem confirmação, e o Pix de {{date}} não está mais na lista. Confira no sistema financeiro.'
    },
    settlement: {
        succeeded: 'Baixa de {{amount}} cancelada: {{name}}',
        currentStatus: 'A baixa de {{amount}} ({{name}}) agora está {{status}}',
        unconfirmedTitle: 'Este cancelamento pode ter sido feito.',
        unconfirmedMessage: 'O servidor não respondeu. Verifique a situação antes de cancelar novamente.',
        missing:
            'Um cancelamento ({{time}}) ficou sem confirmação, e a baixa de {{date}} não está mais na lista. Confira no sistema financeiro.'
    },
    unknownStatus:
        '{{name}} ({{amount}}) está em uma situação que o Rubrica não conhece. Confira no sistema financeiro.',
    alreadyApproved: 'Já aprovada',
    outcomeUnknown: 'O servidor não confirmou. O Rubrica está verificando a situação.',
    notSent: {
        unavailable: 'Nada foi enviado. Confira o registro e sua conexão e tente novamente.',
        storageFailure:
            'Nada foi enviado, porque o celular não conseguiu registrar a operação. Libere espaço e tente novamente.'
    },
    checkStatus: 'Verificar situação',
    stillUnconfirmed: 'Ainda sem mudança. Se continuar assim 2 minutos após o envio, você poderá tentar novamente.',
    canRetry: 'A situação no servidor continua a mesma. Você pode tentar novamente.',
    dismissMissing: 'Já conferi',
    recordNotFound: 'O servidor não lista mais este registro nesta data. Confira no sistema financeiro.',
    statusChanged: 'A situação mudou para “{{status}}”. Não há o que confirmar.',
    termsChanged: 'Os dados foram alterados',
    termChange: '{{term}}: de {{previous}} para {{current}}',
    acceptChanges: 'Conferi os novos dados',
    earlierAttempt: 'Uma tentativa anterior ({{time}}) ficou sem confirmação. A situação no servidor continua a mesma.',
    offline: 'Sem conexão. Esta operação não será enviada agora nem depois. Conecte-se para confirmar.',
    to: 'Para',
    from: 'De',
    date: 'Data',
    terms: {
        amount: 'Valor',
        beneficiary: 'Favorecido',
        receiver: 'Recebedor',
        description: 'Descrição',
        bank: 'Banco',
        branch: 'Agência',
        account: 'Conta',
        pixKey: 'Chave Pix'
    },
    payingCompany: 'Empresa pagadora'
};
