in: MZ
source: { name: Mozambique eVisa, url: "https://evisa.gov.mz", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: Apply online first, and carry a hotel booking and a ticket out.
    passports: AT AU BG BR CY CZ EE GR HR HU IN LT LU LV MT MX NZ PL RO SI SK
  - entry: eta
    days: 30
    note: You need no visa, but may have to register online first and pay a fee.
    passports: BE CA CH CN DE DK ES FI FR GB IE IT JP KR NL NO PT SE SG US
  - entry: visa-free
    passports: ZA
