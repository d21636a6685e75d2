language: cantonese
english: English is spoken in hotels and casinos. Signs are in Chinese and Portuguese.
weekend: [6, 7]
money:
  cards: Cards work in resorts, but small restaurants may refuse them.
  cash: Hong Kong dollars are taken everywhere at par. Spend patacas before you leave.
tipping:
  restaurants: Many restaurants add 10%, and nothing more is needed.
  taxis: Round a taxi fare up.
  hotels: Give a porter 10 to 20 patacas.
emergency: { police: "999", ambulance: "999", fire: "999" }
health:
  isTapWaterSafe: true
  water: Tap water is treated to a safe standard, though locals boil it.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Hospitals are good, and serious cases may go to Hong Kong.
  pharmacies: A pharmacy is marked farmácia.
  medicines: Carry a prescription for sedatives and strong painkillers.
customs:
  greeting: A nod or light handshake is usual.
  dining: Dishes are shared, and tea is poured for others first.
  dress: Casinos may refuse flip-flops and vests.
  shopHours: Shops open daily until late, and casinos never close.
  alcohol: The drinking age is 18, and casinos admit from 21.
  smoking: Bringing in vapes is illegal.
  manners:
    - Take no photographs on gaming floors.
    - Security laws punish criticism of the Chinese state.
safety:
  overview: Macao is very safe, apart from pickpockets in crowds.
  night: The streets are safe late.
  tips:
    - Refuse offers of loans or money changing near casinos.
    - Ferries and bridges close in typhoons.
advisory:
  score: 2
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/macao", asOf: 2026-08 }
transport:
  taxis: Taxis are metered but scarce. Casino shuttles from the ports are free.
  driving: Traffic keeps to the left. Parking is scarce.
