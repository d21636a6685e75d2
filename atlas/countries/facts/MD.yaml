language: romanian
english: Young people in Chișinău speak some English. Romanian and Russian are more useful.
weekend: [6, 7]
money:
  cards: Cards work in Chișinău, but foreign cards do not work in Transnistria.
  cash: Carry lei for minibuses, markets and villages.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: A small note is enough for a porter.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Private clinics in Chișinău are best, and rural care is basic. Take insurance that covers a medical flight out.
  pharmacies: A pharmacy is a farmacie, and there are many in towns.
customs:
  greeting: Shake hands and say bună ziua.
  dining: Hosts press food and homemade wine on guests.
  dress: Women cover their hair in monasteries.
  shopHours: Shops open daily, and wineries need booking.
  alcohol: The drinking age is 18. Shops stop selling at 10 pm.
  manners:
    - Language, Russia and Transnistria are sensitive subjects.
safety:
  overview: Crime against visitors is low, but consular help is very limited in Transnistria.
  night: Streets are poorly lit, so take a taxi late.
  tips:
    - Do not photograph checkpoints.
    - Keep away from any drone debris near the Ukrainian border.
advisory:
  score: 2
  reason: The main concern is the unsettled situation in Transnistria.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/moldova", asOf: 2026-08 }
transport:
  taxis: Book taxis by app or phone, since street fares are inflated.
  driving: Traffic keeps to the right. Village roads are rough.
  trains: Minibuses are faster and more frequent than trains.
