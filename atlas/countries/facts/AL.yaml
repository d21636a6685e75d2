language: albanian
english: Young people and hotel staff speak English, and many older people know Italian.
weekend: [6, 7]
money:
  cards: Cards work in city hotels and supermarkets, but many restaurants and guesthouses refuse them.
  cash: Carry lek for buses, cafés and beaches. Most cash machines charge a fee.
tipping:
  restaurants: Leave 5 to 10% in cash at a restaurant.
  taxis: Round a taxi fare up.
  hotels: Give a porter 100 to 200 lek.
emergency: { police: "129", ambulance: "127", fire: "128", note: 112 also works. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Private hospitals in Tirana are the best equipped, and care elsewhere is basic. Expect to pay first and claim on your insurance.
  pharmacies: A pharmacy is a farmaci, and every town has several.
customs:
  greeting: Shake hands and say mirëdita.
  dining: Dishes are often shared, and a host will insist on paying.
  dress: Dress is casual, but cover up in mosques and churches.
  shopHours: Shops open from about 9 am to 8 pm, with an afternoon break in summer.
  alcohol: The drinking age is 18. Homemade raki is very strong.
  manners:
    - A shake of the head can mean yes, so listen for po or jo.
    - Prices are sometimes quoted in old lek, with an extra zero.
safety:
  overview: Crime against visitors is uncommon, and the roads are the greater danger.
  night: Town centres are busy and safe in the evening, but watch for holes in unlit pavements.
  tips:
    - Avoid mountain roads after dark.
    - Give sheepdogs and strays a wide berth.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/albania", asOf: 2026-08 }
transport:
  taxis: There is no Uber. Ring a metered taxi firm or use a local app in Tirana.
  driving: Traffic keeps to the right. Expect sudden overtaking.
  trains: Trains barely run, so use buses and minibuses, called furgons.
