english: English is official and common in towns.
weekend: [6, 7]
money:
  cards: Cards work in Maseru and larger lodges.
  cash: South African rand is accepted at par.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about 10 maloti.
emergency: { police: "123", ambulance: "121", fire: "122" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. There is no malaria.
  care: Serious cases go to Bloemfontein. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are mostly in Maseru.
customs:
  greeting: Say lumela.
  dining: Order lodge dinners in advance.
  dress: Bring warm clothes in any season.
  shopHours: Shops close early at weekends.
  alcohol: The drinking age is 18.
  manners:
    - Ask the chief before camping near a village.
safety:
  overview: The highlands are calm, but robbery occurs in Maseru.
  night: Do not walk after dark.
  tips:
    - Lightning and sudden snow kill in the mountains.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/lesotho", asOf: 2026-08 }
transport:
  taxis: Book a taxi by phone.
  driving: Traffic keeps to the left. The Sani Pass needs four-wheel drive.
