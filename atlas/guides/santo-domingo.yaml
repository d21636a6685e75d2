name: Santo Domingo
aka: [Santo Domingo de Guzmán]
depth: short
country: DO
region: latin-america
timeZone: America/Santo_Domingo
at: [18.4735, -69.8850]
categories: [city]
tagline: Spain's first city in the Americas
expect: >-
  The Zona Colonial is a dozen blocks of 16th-century coral stone inside a loud, congested capital where corner shops double as dance floors.
  Monuments are being restored in turn, so some will be behind hoardings. Keep phones away from the kerb and ride after dark outside the old town.
highlights: [The oldest cathedral in the Americas, Evening tables on Plaza de España, Blue lakes in a limestone cave]
bestMonths: [1, 2, 3, 4, 12]
nights: [2, 3]
climate:
  highC: [30, 30, 30, 31, 31, 32, 32, 32, 32, 32, 31, 30]
  lowC: [21, 21, 21, 22, 23, 24, 24, 24, 24, 23, 23, 22]
  rainDays: [8, 6, 6, 7, 11, 10, 11, 11, 11, 12, 10, 9]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 18, accessMinutes: 8, advice: "The old town is flat and small. Use Uber beyond it, and allow double the time in the rush hours." }
areas:
  - { name: Zona Colonial, at: [18.4735, -69.8850], stay: true, about: "The walled town on the west bank of the Ozama." }
  - { name: Gazcue, at: [18.4690, -69.9050], about: "Old villas and state museums behind the seafront." }
  - { name: Santo Domingo Este, at: [18.4790, -69.8560], about: "Parkland and caves across the river." }
  - { name: Los Jardines, at: [18.4940, -69.9530], about: "Suburbs around the botanical garden." }
hubs:
  - { name: Las Américas Airport, is: airport, code: SDQ, at: [18.4300, -69.6760], by: taxi, minutes: 40, how: "Take an official taxi or an app car along the coast road." }
dishes:
  - { name: la bandera, for: meal, about: "The daily lunch of rice, red beans and stewed meat." }
  - { name: mangú, for: meal, about: "Mashed plantain with red onion, fried cheese, salami and egg." }
  - { name: morir soñando, for: drink, diets: [vegetarian], about: "Orange juice whisked into very cold milk." }
sights:
  - { name: Catedral Primada de América, aka: [Cathedral of Santa María la Menor], is: church, area: Zona Colonial, at: [18.4729, -69.8840], fame: 5, minutes: 45, tags: [religion, history, architecture], setting: indoor, price: 1, hours: "Mo-Sa 09:00-16:30",
      why: "Gothic vaults in the tropics", about: "It was consecrated in 1541 and later served Drake as a barracks.", tip: "Knees and shoulders must be covered." }
  - { name: Calle Las Damas, is: quarter, area: Zona Colonial, at: [18.4745, -69.8826], fame: 5, minutes: 45, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A street laid out in 1502", about: "Cortés lived in one of its stone houses before he sailed on to Cuba and Mexico." }
  - { name: Los Tres Ojos, is: nature, area: Santo Domingo Este, at: [18.4800, -69.8432], fame: 5, minutes: 80, tags: [nature], setting: mixed, price: 1, hours: "09:00-16:30", kids: great, effort: moderate,
      why: "A rope ferry across a cave lake", about: "Stairs descend to three pools, and the raft reaches a fourth that is open to the sky." }
  - { name: Plaza de España, aka: [Alcázar de Colón], is: square, area: Zona Colonial, at: [18.4772, -69.8832], fame: 4, minutes: 50, tags: [history, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Diego Columbus's palace, floodlit", about: "Terraces in the old royal warehouses look across at the viceroy's arcades." }
  - { name: Fortaleza Ozama, is: castle, area: Zona Colonial, at: [18.4732, -69.8818], fame: 4, minutes: 45, tags: [history, views], setting: mixed, price: 1, hours: "Tu-Su 09:00-17:00", effort: moderate,
      why: "A medieval keep at the river mouth", about: "The tower remained a prison until the 1960s." }
  - { name: Parque Colón, is: square, area: Zona Colonial, at: [18.4735, -69.8841], fame: 4, minutes: 25, tags: [local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Pigeons, cigars and merengue trios", about: "The shopping street of El Conde starts from this shaded square." }
  - { name: National Pantheon, aka: [Panteón de la Patria], is: landmark, area: Zona Colonial, at: [18.4751, -69.8832], fame: 3, minutes: 20, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 09:00-16:30",
      why: "One motionless guard for the heroes", about: "This Jesuit church was a tobacco store and a theatre before it took in the tombs." }
  - { name: Museum of the Dominican Resistance, is: museum, area: Zona Colonial, at: [18.4715, -69.8880], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-17:00", kids: no,
      why: "What thirty years of Trujillo cost", about: "Testimony and photographs record the dictatorship and the Mirabal sisters' murder." }
  - { name: Mercado Modelo, is: market, area: Zona Colonial, at: [18.4755, -69.8912], fame: 2, minutes: 35, tags: [shopping, local-life], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00", best: morning,
      why: "Drums, larimar and bottled bark", about: "Souvenirs fill the front of the hall, with herbalists out at the back." }
  - { name: National Botanical Garden, aka: [Jardín Botánico Nacional], is: garden, area: Los Jardines, at: [18.4945, -69.9530], fame: 3, minutes: 110, tags: [nature], setting: outdoor, price: 1, hours: "Tu-Su 09:00-17:00", kids: great,
      why: "Palm groves by road train", about: "The ride stops at a Japanese garden deep in two square kilometres of greenery." }
  - { name: Museo de Arte Moderno, is: gallery, area: Gazcue, at: [18.4708, -69.9090], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "A century of Dominican painters", about: "Jaime Colson and Cándido Bidó hang in a concrete block on the Plaza de la Cultura." }
  - { name: Columbus Lighthouse, aka: [Faro a Colón], is: landmark, area: Santo Domingo Este, at: [18.4786, -69.8682], fame: 3, minutes: 45, tags: [history, architecture], setting: mixed, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "A vast tomb for contested bones", about: "The concrete cross of 1992 claims the explorer's remains, as does Seville." }
eateries:
  - { name: Pat'e Palo, area: Zona Colonial, at: [18.4776, -69.8838], cuisine: [european], price: 4, serves: [lunch, dinner], hours: "12:00-23:30", why: "A brasserie in a 1500s warehouse" }
  - { name: Mesón de Bari, area: Zona Colonial, at: [18.4740, -69.8858], cuisine: [dominican], price: 3, serves: [lunch, dinner], hours: "12:00-22:30", why: "Stewed crab among local paintings" }
  - { name: Jalao, area: Zona Colonial, at: [18.4739, -69.8840], cuisine: [dominican], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", kids: great, why: "Goat, fritters and a live band" }
  - { name: Adrian Tropical, area: Gazcue, at: [18.4612, -69.9025], cuisine: [dominican], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-23:00", why: "Mofongo on a deck over the waves" }
