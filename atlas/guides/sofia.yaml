name: Sofia
aka: [Sofiya, Serdica]
depth: short
country: BG
region: europe
timeZone: Europe/Sofia
at: [42.6955, 23.3225]
categories: [city]
tagline: Gold domes below a mountain
expect: >-
  Roman streets run through Sofia's metro station, and a church, a mosque and a synagogue stand within a few minutes of its hot springs.
  Mount Vitosha fills the end of the main street. The centre is green and good value, with broken pavements and smog in winter.
highlights: [Candlelight in Alexander Nevsky, The living faces of Boyana's frescoes, Filling a bottle at the hot springs]
bestMonths: [5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [4, 7, 12, 17, 22, 26, 28, 29, 24, 18, 11, 5]
  lowC: [-4, -2, 1, 5, 10, 13, 15, 15, 11, 6, 2, -2]
  rainDays: [7, 6, 8, 9, 10, 9, 7, 6, 6, 6, 6, 7]
closingDays: Jan 1,Dec 25 off
transport: { mode: metro, kmh: 22, accessMinutes: 11, advice: "Tap a bank card on the metro, trams and buses, with a daily cap. For Boyana order a taxi by app.", links: [[Centre, Boyana, taxi, 30]] }
areas:
  - { name: Centre, at: [42.6955, 23.3250], stay: true, about: "Yellow-brick avenues and gardens over the Roman town." }
  - { name: Boyana, at: [42.6490, 23.2680], about: "A villa suburb on the lowest slope of Vitosha." }
hubs:
  - { name: Sofia Airport, is: airport, code: SOF, at: [42.6885, 23.4145], by: metro, minutes: 35, how: "The metro runs from Terminal 2 to Serdika." }
  - { name: Sofia Central Station, is: station, at: [42.7122, 23.3210], by: metro, minutes: 15, how: "It is two stops from Serdika, with the coach station alongside." }
dishes:
  - { name: shopska salad, for: meal, diets: [vegetarian], about: "Tomato, cucumber and pepper under grated white cheese." }
  - { name: banitsa, for: snack, diets: [vegetarian], about: "A coil of filo and cheese, taken with a yoghurt drink." }
  - { name: kavarma, for: meal, about: "Pork, leeks and peppers baked in a clay pot." }
sights:
  - { name: Alexander Nevsky Cathedral, is: church, area: Centre, at: [42.6958, 23.3328], fame: 5, minutes: 50, tags: [religion, architecture], setting: indoor, price: 0, hours: "07:00-18:00",
      why: "A heap of green and gold domes", about: "Built for the dead of the war that ended Ottoman rule, with icons in the crypt." }
  - { name: Boyana Church, is: church, area: Boyana, at: [42.6446, 23.2662], fame: 5, minutes: 45, tags: [art, religion, history], setting: indoor, price: 1, hours: "09:30-17:30",
      why: "Lifelike portraits painted in 1259", about: "Small groups get ten minutes inside a tiny chapel among sequoias." }
  - { name: Serdica ruins, is: ruins, area: Centre, at: [42.6982, 23.3222], fame: 4, minutes: 35, tags: [history], setting: mixed, price: 0, hours: "07:00-22:00",
      why: "A Roman street on the way to the metro", about: "Houses, baths and paving came to light when the line was dug." }
  - { name: Rotunda of St George, is: church, area: Centre, at: [42.6969, 23.3229], fame: 4, minutes: 20, tags: [history, religion], setting: indoor, price: 0, hours: "08:00-17:00",
      why: "The oldest building, in a courtyard", about: "A fourth-century brick drum hidden behind the president's office." }
  - { name: Vitosha Boulevard, is: quarter, area: Centre, at: [42.6920, 23.3203], fame: 4, minutes: 50, tags: [shopping, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Café terraces facing the mountain", about: "The pedestrian street runs south to the communist Palace of Culture." }
  - { name: Saint Sophia Church, is: church, area: Centre, at: [42.6965, 23.3314], fame: 4, minutes: 45, tags: [history, religion], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:30", kids: great,
      why: "Walkways through tombs under the floor", about: "The sixth-century basilica that gave the city its name." }
  - { name: National Archaeological Museum, is: museum, area: Centre, at: [42.6963, 23.3246], fame: 4, minutes: 75, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00; May-Oct 10:00-18:00",
      why: "Thracian gold in a former mosque", about: "A king's mask and a glaring bronze head are kept in the vault upstairs." }
  - { name: National History Museum, is: museum, area: Boyana, at: [42.6550, 23.2708], fame: 3, minutes: 100, tags: [history, architecture], setting: indoor, price: 1, hours: "09:30-17:30",
      why: "Treasure in the party leader's palace", about: "Hoards and costumes fill Todor Zhivkov's enormous reception halls." }
  - { name: Mineral springs and Banya Bashi, aka: [Banya Bashi Mosque], is: square, area: Centre, at: [42.6997, 23.3233], fame: 3, minutes: 30, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Warm water free from street taps", about: "People fill bottles between the Ottoman mosque and the tiled former baths." }
  - { name: Kvadrat 500, aka: [National Gallery], is: gallery, area: Centre, at: [42.6962, 23.3345], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Bulgarian painters in a maze of rooms", about: "The national collection is hung alongside African and Asian pieces." }
  - { name: Women's Market, aka: [Zhenski Pazar], is: market, area: Centre, at: [42.7030, 23.3185], fame: 3, minutes: 35, tags: [food, local-life], setting: outdoor, price: 0, hours: "08:00-17:00", best: morning,
      why: "Pink tomatoes, walnuts and pottery", about: "The city's oldest market stretches for several blocks." }
  - { name: Borisova Gradina, is: park, area: Centre, at: [42.6850, 23.3400], fame: 2, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Playgrounds fading into forest", about: "The oldest park has a lily pond and rows of writers' busts." }
eateries:
  - { name: Hadjidraganov's Cellars, area: Centre, at: [42.6927, 23.3214], cuisine: [bulgarian], price: 2, serves: [lunch, dinner], hours: "12:00-23:00", book: advised, why: "Skewers and folk music among barrels" }
  - { name: Moma, area: Centre, at: [42.6930, 23.3192], cuisine: [bulgarian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Village recipes with a lighter hand" }
  - { name: Raketa Rakia Bar, area: Centre, at: [42.6977, 23.3440], cuisine: [bulgarian], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-23:00", why: "Grills among communist-era gadgets" }
  - { name: Sun Moon, area: Centre, at: [42.6895, 23.3245], cuisine: [vegetarian, bakery], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "10:00-21:00", why: "Meat-free plates and home-milled bread" }
