language: macedonian
english: Younger people in Skopje and Ohrid speak English.
weekend: [6, 7]
money:
  cards: Cards work in city shops and hotels.
  cash: Carry denars for bazaars and taxis, and change them back before you leave.
tipping:
  restaurants: Round up, or leave about 10% for a good meal.
  taxis: Round a taxi fare up.
  hotels: Give a porter 50 to 100 denars.
emergency: { police: "192", ambulance: "194", fire: "193", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe in Skopje and the main towns.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Private hospitals in Skopje are the best equipped. Expect to pay first and claim on your insurance.
  pharmacies: A pharmacy is an apteka.
customs:
  greeting: Shake hands and say zdravo.
  dining: Meals begin with salads and rakija, and last for hours.
  dress: Cover up in churches and mosques.
  shopHours: Most shops shut on Sundays.
  alcohol: The drinking age is 18. Shops may not sell alcohol late in the evening.
  manners:
    - The country's name and its relations with its neighbours are sensitive subjects.
safety:
  overview: North Macedonia is generally safe, with some pickpocketing in Skopje.
  night: The centres of Skopje and Ohrid are safe in the evening.
  tips:
    - Skopje's winter smog is hard on anyone with asthma.
    - Keep clear of stray dogs.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/north-macedonia", asOf: 2026-08 }
transport:
  taxis: There is no Uber. Use a marked taxi with its meter on.
  driving: Traffic keeps to the right. Keep headlights on by day.
  trains: Buses are quicker than the few trains.
