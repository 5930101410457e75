// Every name, account and key is fictitious. CPF and CNPJ numbers are common examples with valid check digits.

type Supplier = [
    name: string,
    bankCode: string,
    branch: string,
    account: string,
    purpose: string,
    typicalCents: number
];

export const SUPPLIERS: Supplier[] = [
    ['Moinho Vale Verde', '341', '0912', '44817-3', 'Farinha', 12_845_000],
    ['Transportes Serra Azul', '237', '3381', '10592-7', 'Frete', 3_690_010],
    ['Embalagens Litoral', '001', '1607', '7730-X', 'Caixas', 978_000],
    ['Gráfica Horizonte', '033', '2044', '13000871-5', 'Rótulos', 421_590],
    ['Laticínios Boa Vista', '104', '0581', '2290-1', 'Leite', 6_171_410],
    ['Cooperativa Rio Claro', '748', '0710', '90112-4', 'Safra', 5_400_000],
    ['Frigorífico Três Pontes', '756', '4321', '18230-9', 'Carnes', 4_712_380],
    ['Usina Santa Clara do Sul', '001', '3344', '51208-6', 'Açúcar', 2_986_500],
    ['Refrigeração Polar Norte', '077', '0001', '8841276-0', 'Reparos', 764_300],
    ['Metalúrgica Ipê Roxo', '422', '0115', '20764-8', 'Peças', 1_538_920],
    ['Armazéns Porto Sereno', '208', '0050', '337410-2', 'Estocagem', 2_245_000],
    ['Limpeza Jequitibá', '260', '0001', '6120954-7', 'Limpeza', 587_640]
];

export const DEPARTMENTS = ['Contas a Pagar', 'Compras', 'Tesouraria', 'Controladoria'];

export const PIX_RECEIVERS: [name: string, pixKey: string, typicalCents: number][] = [
    ['Oficina Dois Irmãos', '+5511900000142', 234_000],
    ['Hortifruti Campo Belo', '12345678000A08', 1_890_535],
    ['Nuvem Sistemas', 'cobranca@nuvem.example', 720_000],
    ['Posto Estrada Real', '7d9f0335-8dcc-4054-9bf9-0dbd61d39558', 111_872],
    ['Helena Prado Siqueira', '12345678909', 385_000],
    ['Papelaria Ponto Certo', '12345678000195', 64_290],
    ['Buffet Sabor da Serra', 'financeiro@sabordaserra.example', 452_000]
];

export const EXPENSES: [description: string, typicalCents: number][] = [
    ['Energia do armazém', 2_231_864],
    ['Aluguel do centro de distribuição', 4_850_000],
    ['Seguro da frota', 1_327_490],
    ['Plano de saúde', 3_961_208],
    ['Telefonia e internet', 289_970],
    ['ICMS mensal', 8_417_355],
    ['Honorários contábeis', 760_000],
    ['Água e esgoto', 412_633],
    ['Vale-refeição', 2_874_000]
];

export const PAYING_ACCOUNTS = ['Itaú 0912 / 10044-2', 'Bradesco 3381 / 77120-5', 'Banco do Brasil 1607 / 30518-4'];

export const ATTACHMENT_FILES: [fileName: string, mimeType: string, typicalBytes: number][] = [
    ['Fatura.pdf', 'application/pdf', 412_000],
    ['Comprovante.png', 'image/png', 186_000],
    ['Autorização de pagamento.pdf', 'application/pdf', 1_240_000]
];
