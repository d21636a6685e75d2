language: filipino
english: English is official and very widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in malls and hotels.
  cash: Carry pesos in small notes, since island cash machines run empty.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter about 50 pesos a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue and rabies occur, and malaria in rural Palawan.
  care: Private hospitals in Manila and Cebu are good, and island care is basic. Take insurance that covers a medical flight out.
  pharmacies: Mercury Drug and Watsons are in most towns.
  medicines: Carry prescriptions. Drug penalties are very severe.
customs:
  greeting: Smile, and add po when speaking to elders.
  dining: Meals are shared and eaten with a spoon and fork.
  dress: Dress is casual, but modest in churches.
  shopHours: Malls open daily until about 9 pm, and close on Maundy Thursday and Good Friday.
  alcohol: The drinking age is 18.
  smoking: Smoking and vaping are banned in most public places.
  manners:
    - Raising your voice causes real offence.
    - Ferries and islands charge small fees in cash.
safety:
  overview: The main resorts are generally safe, but avoid western and central Mindanao and the Sulu islands.
  night: Use Grab after dark in Manila.
  tips:
    - Typhoons stop flights and ferries, mostly from June to December.
    - Do not accept food or drink from strangers.
advisory:
  score: 2
  reason: The main concerns are crime and terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/philippines", asOf: 2026-08 }
transport:
  taxis: Use Grab in cities, and agree tricycle fares first.
  driving: Traffic keeps to the right. Manila's traffic can add hours.
