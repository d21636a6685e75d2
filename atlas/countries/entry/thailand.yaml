in: TH
source: { name: Thai e-Visa, url: "https://www.thaievisa.go.th", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Fill in the free Thailand Digital Arrival Card in the three days before you land. The 60-day exemption is under review, so check the current terms.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
