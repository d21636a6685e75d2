name: Amman
depth: short
country: JO
region: middle-east
timeZone: Asia/Amman
at: [31.9510, 35.9270]
categories: [city]
tagline: Limestone hills round a Roman theatre
expect: "Jordan's capital is a heap of pale houses joined by long stairways, with its antiquities and markets at the bottom. It is friendly and eats very well, but pavements are poor and winters colder than people expect. Regional conflict has closed the airspace at times, and several governments advise against non-essential travel, so check current advice."
highlights: [The call to prayer heard from the Citadel, Hot knafeh in a downtown alley, Galleries in Weibdeh]
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 3]
climate:
  highC: [13, 14, 18, 23, 28, 31, 32, 33, 31, 27, 20, 15]
  lowC: [4, 5, 7, 11, 15, 18, 20, 20, 18, 15, 10, 6]
  rainDays: [8, 8, 5, 2, 1, 0, 0, 0, 0, 1, 4, 6]
transport: { mode: taxi, kmh: 20, accessMinutes: 6, advice: "Use Careem, Uber or a yellow taxi with the meter on. Ride uphill and take the stairs down.", links: [[Downtown, Citadel hill, walk, 20]] }
areas:
  - { name: Downtown, aka: [Al-Balad], at: [31.9505, 35.9350], stay: true, about: "Souks along the valley floor." }
  - { name: Citadel hill, at: [31.9545, 35.9350], about: "The steep plateau above the souks." }
  - { name: Jabal Amman, at: [31.9500, 35.9250], stay: true, about: "Old villas turned into cafés." }
  - { name: Weibdeh, at: [31.9580, 35.9210], stay: true, about: "The artists' hill." }
  - { name: King Hussein Park, at: [31.9850, 35.8280], about: "Museums in the western suburbs." }
hubs:
  - { name: Queen Alia Airport, is: airport, code: AMM, at: [31.7225, 35.9880], by: taxi, minutes: 45, how: "Fixed fares are posted at the taxi kiosk." }
dishes:
  - { name: mansaf, for: meal, diets: [halal], about: "Lamb and rice drenched in a sauce of dried yoghurt." }
  - { name: knafeh, for: snack, diets: [vegetarian], about: "Melted cheese under orange pastry and syrup." }
  - { name: galayet bandora, for: meal, diets: [vegetarian], about: "Tomatoes fried down with chilli and olive oil." }
sights:
  - { name: Amman Citadel, aka: [Jabal al-Qala'a], is: ruins, area: Citadel hill, at: [31.9540, 35.9360], fame: 5, minutes: 100, tags: [history, views], setting: outdoor, price: 1, hours: "08:00-16:00; Apr-Sep 08:00-18:30", best: sunset,
      why: "Hercules's columns and three fingers", about: "A Roman temple and a domed Umayyad hall share the summit." }
  - { name: Roman Theatre, is: ruins, area: Downtown, at: [31.9517, 35.9393], fame: 5, minutes: 60, tags: [history], setting: outdoor, price: 1, hours: "08:00-16:00; Apr-Sep 08:00-18:30", effort: moderate, kids: great,
      why: "Six thousand very steep seats", about: "Small museums of costume and mosaics fill the wings." }
  - { name: Jordan Museum, is: museum, area: Downtown, at: [31.9457, 35.9272], fame: 4, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "We-Mo 09:00-14:00; Fr off",
      why: "Plaster people 9,000 years old", about: "The copper Dead Sea Scroll, a list of hidden treasure, is also here." }
  - { name: Souk el-Sukar, is: market, area: Downtown, at: [31.9497, 35.9355], fame: 4, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "08:00-19:00; Fr 14:00-19:00", best: morning,
      why: "Greengrocers who sing their prices", about: "Awnings cover the lanes beside the Husseini Mosque." }
  - { name: Rainbow Street, is: quarter, area: Jabal Amman, at: [31.9495, 35.9270], fame: 4, minutes: 60, tags: [local-life, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Mint lemonade on a roof terrace", about: "Young Amman cruises it on Thursday nights." }
  - { name: King Abdullah I Mosque, is: mosque, area: Weibdeh, at: [31.9617, 35.9131], fame: 4, minutes: 35, tags: [religion, architecture], setting: indoor, price: 1, hours: "Sa-Th 08:00-11:00,12:45-14:00",
      why: "A blue dome with no pillars", about: "Non-Muslims are welcome, and gowns are provided." }
  - { name: Darat al Funun, is: gallery, area: Weibdeh, at: [31.9550, 35.9300], fame: 3, minutes: 65, tags: [art], setting: mixed, price: 0, hours: "Sa-Th 10:00-19:00; Aug off", effort: moderate,
      why: "Arab art above a Byzantine ruin", about: "Six old houses step up a garden of jasmine." }
  - { name: Jordan National Gallery of Fine Arts, is: gallery, area: Weibdeh, at: [31.9583, 35.9150], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "Mo,We,Th,Sa,Su 09:00-17:00",
      why: "Modern work from Asia and Africa", about: "Its buildings face each other across a sculpture park." }
  - { name: Duke's Diwan, is: museum, area: Downtown, at: [31.9520, 35.9330], fame: 2, minutes: 25, tags: [history], setting: indoor, price: 0, hours: "Sa-Th 10:00-17:00",
      why: "A townhouse kept as it was in 1924", about: "It has been a post office and a hotel, and callers are often given tea." }
  - { name: Royal Automobile Museum, is: museum, area: King Hussein Park, at: [31.9845, 35.8265], fame: 3, minutes: 80, tags: [history, science], setting: indoor, price: 1, hours: "We-Mo 10:00-19:00; Fr 11:00-19:00", kids: great,
      why: "A king's life told through his cars", about: "The rover from The Martian is parked outside." }
  - { name: Children's Museum, aka: [The Children's Museum Jordan], is: museum, area: King Hussein Park, at: [31.9835, 35.8280], fame: 2, minutes: 110, tags: [science], setting: mixed, price: 1, hours: "We-Mo 10:00-17:00", kids: great,
      why: "Dig for fossils, run a shop", about: "Exhibits are labelled in Arabic and English." }
  - { name: Al Hussein Public Parks, is: park, area: King Hussein Park, at: [31.9870, 35.8300], fame: 1, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "08:00-20:00",
      why: "Rare room to run about", about: "A long mural of Jordan's past borders the terraces." }
eateries:
  - { name: Hashem, area: Downtown, at: [31.9525, 35.9325], cuisine: [jordanian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan, halal], hours: "07:00-24:00",
      why: "Falafel and fuul with no menu" }
  - { name: Habibah Sweets, area: Downtown, at: [31.9518, 35.9333], cuisine: [dessert], price: 1, serves: [snack], diets: [vegetarian], hours: "10:00-23:00", kids: great,
      why: "Knafeh eaten standing in the lane" }
  - { name: Sufra, area: Jabal Amman, at: [31.9497, 35.9268], cuisine: [jordanian], price: 3, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "13:00-22:30", book: advised,
      why: "Mansaf in a tiled villa" }
  - { name: Fakhreldin, area: Jabal Amman, at: [31.9528, 35.9195], cuisine: [lebanese], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-23:00", book: advised,
      why: "Meze in a prime minister's old house" }
