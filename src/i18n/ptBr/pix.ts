import type { pix as english } from '@/i18n/en/pix';

export const pix: typeof english = {
    title: 'Pix',
    detailTitle: 'Transferência Pix',
    searchLabel: 'Nome, chave ou valor',
    statusFilter: 'Situação',
    allStatuses: 'Todos',
    otherStatusesHidden: 'A lista mostra apenas a situação “{{status}}”.',
    showAllStatuses: 'Ver todas as situações',
    syncedAt: 'Consulta: {{time}}',
    keyTypes: { cpf: 'CPF', cnpj: 'CNPJ', phone: 'Celular', email: 'E-mail', evp: 'Chave aleatória' },
    keyLabels: {
        cpf: 'Chave Pix (CPF)',
        cnpj: 'Chave Pix (CNPJ)',
        phone: 'Chave Pix (celular)',
        email: 'Chave Pix (e-mail)',
        evp: 'Chave Pix (aleatória)'
    },
    endToEndId: 'ID da transação',
    notIssuedYet: 'Ainda não emitido',
    notAvailable: 'Não disponível',
    lastSync: 'Última consulta',
    neverSynced: 'Nunca',
    pay: 'Pagar',
    confirmTitle: 'Digite a senha de transação',
    confirm: 'Confirmar Pix',
    pin: {
        hint: 'De 4 a 6 dígitos',
        digitCount: 'Dígitos informados: {{digitCount}}',
        deleteDigit: 'Apagar último dígito',
        invalid: 'Senha de transação incorreta',
        locked: 'Pagamentos bloqueados',
        lockedHint: 'Peça o desbloqueio ao administrador do sistema.'
    },
    sync: {
        label: 'Consultar no banco',
        cooldown: 'Nova consulta disponível em {{duration}}',
        unchanged: 'Sem mudança: o Pix de {{amount}} para {{name}} continua com a situação “{{status}}”',
        incomplete: 'Não foi possível consultar o banco. Isso não afeta o pagamento.'
    }
};
