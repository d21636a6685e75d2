english: English is official, and most people speak Spanish too.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: British pounds are accepted, but Gibraltar notes are refused in the UK.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter a pound a bag.
emergency: { police: "999", ambulance: "999", fire: "999", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: There is one hospital, and serious cases go to Spain.
  pharmacies: Pharmacies are on and around Main Street.
customs:
  greeting: Say hello as you would in Britain.
  dining: Pubs keep British hours, and tapas bars later ones.
  dress: Wear good shoes for the Rock.
  shopHours: Many shops close on Saturday afternoon and Sunday.
  alcohol: The drinking age is 18.
  manners:
    - Feeding or touching the macaques is illegal.
safety:
  overview: Gibraltar has little crime.
  night: The town is safe at night.
  tips:
    - Macaques snatch bags and bite, so keep food hidden.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/gibraltar", asOf: 2026-08 }
transport:
  taxis: Taxis wait at the frontier and in town.
  driving: Traffic keeps to the right. Parking is scarce, so many people walk in from Spain.
