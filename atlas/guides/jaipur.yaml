name: Jaipur
aka: [Pink City]
depth: short
country: IN
region: asia
timeZone: Asia/Kolkata
at: [26.9170, 75.8120]
categories: [city]
tagline: Pink bazaars under a ridge of forts
expect: "Rajasthan's capital was laid out on a grid in 1727, and each street still keeps its trade. Forts run along the hills to the north. Traffic is relentless, gem-export offers are always a swindle, and April to June is fiercely hot."
highlights: [The mirror hall at Amber Fort, Giant sundials at Jantar Mantar, A Hindi film at the Raj Mandir]
bestMonths: [1, 2, 3, 10, 11, 12]
nights: [2, 3]
climate:
  highC: [23, 26, 32, 38, 41, 40, 35, 33, 34, 34, 29, 25]
  lowC: [8, 12, 17, 22, 27, 28, 26, 25, 24, 20, 14, 10]
  rainDays: [1, 1, 1, 1, 2, 4, 10, 10, 4, 1, 0, 0]
transport: { mode: taxi, kmh: 18, accessMinutes: 7, advice: "Ride apps call both cars and auto-rickshaws. Keep your driver for the hill forts, where return rides are scarce.", links: [[Pink City, Nahargarh, taxi, 45], [New town, Nahargarh, taxi, 55], [Amber, Nahargarh, taxi, 30], [Pink City, Galta, taxi, 35]] }
areas:
  - { name: Pink City, at: [26.9240, 75.8250], stay: true, about: "The walled grid round the palace." }
  - { name: New town, aka: [MI Road, C-Scheme], at: [26.9110, 75.8120], stay: true, about: "Restaurants, parks and hotels south of the gates." }
  - { name: Amber, aka: [Amer], at: [26.9800, 75.8500], about: "The earlier capital, in a fold of the hills." }
  - { name: Nahargarh, at: [26.9373, 75.8155], about: "A ridge reached by a long winding road." }
  - { name: Galta, at: [26.9168, 75.8587], about: "A rocky gorge east of town." }
hubs:
  - { name: Jaipur Airport, is: airport, code: JAI, at: [26.8289, 75.8056], by: taxi, minutes: 35, how: "Prepaid and app taxis wait outside arrivals." }
  - { name: Jaipur Junction, is: station, at: [26.9196, 75.7880], by: taxi, minutes: 15, how: "Book a ride by app to avoid the hotel touts." }
dishes:
  - { name: dal baati churma, for: meal, diets: [vegetarian], about: "Baked wheat balls with lentils, ghee and a sweet crumble." }
  - { name: laal maas, for: meal, about: "Mutton in a gravy red with Mathania chillies." }
  - { name: pyaaz kachori, for: snack, diets: [vegetarian], about: "Flaky fried pastry stuffed with spiced onion." }
sights:
  - { name: Amber Fort, aka: [Amer Fort], is: castle, area: Amber, at: [26.9859, 75.8507], fame: 5, minutes: 150, tags: [history, architecture], setting: mixed, price: 2, hours: "08:00-17:30", best: morning, kids: great, effort: moderate,
      why: "A hill palace lined with mirrors", about: "Four courtyards climb above a lake to the queens' apartments.", tip: "Walk up or take a jeep; the elephant rides raise welfare concerns." }
  - { name: Hawa Mahal, aka: [Palace of Winds], is: palace, area: Pink City, at: [26.9239, 75.8267], fame: 5, minutes: 50, tags: [architecture], setting: mixed, price: 1, hours: "09:00-16:30", best: morning,
      why: "Five storeys of latticed windows", about: "Women of the court watched processions from behind this screen." }
  - { name: City Palace, is: palace, area: Pink City, at: [26.9258, 75.8237], fame: 5, minutes: 110, tags: [history, art], setting: mixed, price: 2, hours: "09:30-17:00",
      why: "Peacock doorways and giant silver jars", about: "The former ruling family still lives behind the museum courts." }
  - { name: Jantar Mantar, is: landmark, area: Pink City, at: [26.9248, 75.8246], fame: 4, minutes: 60, tags: [science, history], setting: outdoor, price: 1, hours: "09:00-16:30", kids: great,
      why: "A sundial 27 metres tall", about: "Jai Singh II built these masonry instruments to check his star tables." }
  - { name: Nahargarh Fort, is: viewpoint, area: Nahargarh, at: [26.9373, 75.8155], fame: 4, minutes: 80, tags: [views, history], setting: mixed, price: 1, hours: "10:00-18:00", best: sunset,
      why: "The whole grid spread out below", about: "Nine matching suites for nine wives share one roof terrace." }
  - { name: Johari Bazaar, is: market, area: Pink City, at: [26.9200, 75.8258], fame: 4, minutes: 70, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 10:30-20:00", best: morning,
      why: "The jewellers' street", about: "Its arcades turn into Bapu Bazaar, which sells cloth and slippers." }
  - { name: Albert Hall Museum, is: museum, area: New town, at: [26.9117, 75.8195], fame: 3, minutes: 75, tags: [art, history], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "Carpets, pottery and one mummy", about: "The state museum fills a domed hall of 1887." }
  - { name: Jal Mahal, is: viewpoint, area: Amber, at: [26.9545, 75.8430], fame: 3, minutes: 20, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A palace up to its neck in a lake", about: "It is seen only from the shore, along with wintering waterbirds." }
  - { name: Jaigarh Fort, is: castle, area: Amber, at: [26.9851, 75.8456], fame: 3, minutes: 90, tags: [history, views], setting: outdoor, price: 1, hours: "09:00-16:30", effort: moderate, kids: great,
      why: "A fifty-tonne cannon on wheels", about: "Amber's garrison and gun foundry sit a steep climb above the palace." }
  - { name: Panna Meena ka Kund, is: landmark, area: Amber, at: [26.9911, 75.8513], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "07:00-18:00",
      why: "Stairs criss-crossing down to water", about: "Guards keep visitors to the rim of this ochre stepwell." }
  - { name: Galtaji, aka: [Monkey Temple], is: temple, area: Galta, at: [26.9168, 75.8587], fame: 3, minutes: 70, tags: [religion, animals], setting: outdoor, price: 0, hours: "06:30-18:00", effort: moderate,
      why: "Spring-fed tanks and bold macaques", about: "Pilgrims bathe between peeling pavilions wedged in a cleft." }
  - { name: Raj Mandir Cinema, is: show, area: New town, at: [26.9155, 75.8100], fame: 3, minutes: 180, tags: [local-life, music], setting: indoor, price: 1, hours: "18:00-21:00", best: evening,
      why: "Bollywood with a cheering audience", about: "The single screen of 1976 has a foyer like an iced cake.", tip: "Show times shift a little with the length of the film." }
eateries:
  - { name: LMB, aka: [Laxmi Misthan Bhandar], area: Pink City, at: [26.9197, 75.8258], cuisine: [rajasthani], price: 2, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "08:00-22:30",
      why: "Thalis behind a long sweet counter" }
  - { name: Handi, area: New town, at: [26.9180, 75.8020], cuisine: [north-indian], price: 2, serves: [lunch, dinner], hours: "12:00-15:30,18:30-23:00",
      why: "Laal maas opposite the post office" }
  - { name: Lassiwala, area: New town, at: [26.9168, 75.8125], cuisine: [indian], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:30-14:00", kids: great,
      why: "Lassi in clay cups until it runs out" }
  - { name: 1135 AD, area: Amber, at: [26.9867, 75.8503], cuisine: [rajasthani], price: 4, serves: [lunch, dinner], hours: "12:00-22:00", book: advised,
      why: "Court cooking inside Amber Fort" }
