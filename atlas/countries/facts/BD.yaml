language: bengali
english: Educated people in cities speak English, but few drivers do.
weekend: [5, 6]
money:
  cards: Cards work in better hotels and city shops.
  cash: Carry taka in small notes for nearly everything.
tipping:
  restaurants: Leave 5 to 10% in restaurants.
  taxis: Round a rickshaw fare up.
  hotels: Give a porter 50 to 100 taka.
emergency: { police: "999", ambulance: "999", fire: "999" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day. Malaria occurs in the Chittagong Hill Tracts.
  care: Private hospitals in Dhaka are adequate. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are everywhere, but use one at a large hospital.
customs:
  greeting: Say assalamu alaikum, and let a woman offer her hand first.
  dining: Eat and pass food with your right hand.
  dress: Wear loose clothes that cover the legs and shoulders.
  shopHours: Shops close at about 8 pm, and many shut on Fridays.
  alcohol: Only some hotels and licensed bars serve foreigners alcohol.
  manners:
    - Expect stares and requests for selfies.
    - Same-sex relations are illegal.
safety:
  overview: People are welcoming, but political rallies and strikes can turn violent.
  night: Avoid walking or taking rickshaws alone after dark.
  tips:
    - Keep away from crowds and the Chittagong Hill Tracts.
    - Avoid overloaded ferries.
    - Monsoon floods come from June to October.
advisory:
  score: 2
  reason: The main concerns are political violence and terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/bangladesh", asOf: 2026-08 }
transport:
  taxis: Use Uber or Pathao in Dhaka.
  driving: Traffic keeps to the left. Hire a driver, since highways are dangerous.
  trains: Intercity trains are safer than buses.
