name: Guatemala City
aka: [Ciudad de Guatemala, Guate]
depth: short
country: GT
region: latin-america
timeZone: America/Guatemala
at: [14.6000, -90.5130]
categories: [city]
tagline: Maya treasures in a city of ravines
expect: >-
  Central America's largest city is divided into numbered zones, and holds the best finds from the country's Maya sites.
  The climate is mild and the traffic dreadful. Robbery is common and governments warn against Zone 18 and Villa Nueva, so see the centre by day and move between zones by car.
highlights: [Jade and stelae from the lowland cities, Village weaving at the Ixchel, A map of the country as big as a field]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [1, 2]
climate:
  highC: [24, 25, 27, 28, 27, 25, 25, 25, 25, 24, 24, 24]
  lowC: [13, 14, 15, 16, 17, 17, 16, 16, 16, 16, 15, 14]
  rainDays: [1, 1, 2, 4, 12, 20, 17, 17, 20, 13, 4, 2]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 17, accessMinutes: 8, advice: "Use Uber or a hotel taxi, and avoid the red buses and white street cabs. The green Transmetro is reasonable by day with a prepaid card." }
areas:
  - { name: Zona 10, aka: [Zona Viva], at: [14.6010, -90.5110], stay: true, about: "Hotels, restaurants and a wooded university campus." }
  - { name: Centro Histórico, aka: [Zona 1], at: [14.6420, -90.5130], about: "The worn grid laid out in 1776." }
  - { name: Zona 4, at: [14.6200, -90.5160], about: "Coffee bars and studios in former workshops." }
  - { name: Zona 13, at: [14.5980, -90.5290], about: "State museums and the zoo, next to the runway." }
  - { name: Zona 7, at: [14.6300, -90.5500], about: "Western suburbs built over a Maya city." }
hubs:
  - { name: La Aurora Airport, is: airport, code: GUA, at: [14.5870, -90.5300], by: taxi, minutes: 20, how: "The airport is inside the city, and many hotels send a free van." }
dishes:
  - { name: kak'ik, for: meal, about: "A red Q'eqchi' turkey soup with coriander and smoked chilli." }
  - { name: a shuco, for: snack, about: "A grilled sausage roll with guacamole and cabbage." }
  - { name: atol de elote, for: drink, diets: [vegetarian], about: "Sweetcorn ground into a hot, thick drink." }
sights:
  - { name: National Palace of Culture, aka: [Palacio Nacional de la Cultura], is: palace, area: Centro Histórico, at: [14.6428, -90.5132], fame: 5, minutes: 60, tags: [history, architecture, art], setting: indoor, price: 1, hours: "Mo-Sa 09:00-16:00",
      why: "A dictator's green stone showpiece", about: "Guides show murals and Moorish courtyards finished for Jorge Ubico in 1943.", tip: "Bring your passport; state events cancel tours." }
  - { name: National Museum of Maya Art, aka: [Museo Nacional de Arqueología y Etnología], is: museum, area: Zona 13, at: [14.5975, -90.5315], fame: 5, minutes: 100, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Sa 09:00-16:00",
      why: "The throne from Piedras Negras", about: "Carved monuments ring a circular court, with jade masks in the halls beyond." }
  - { name: Metropolitan Cathedral, is: church, area: Centro Histórico, at: [14.6416, -90.5120], fame: 4, minutes: 30, tags: [religion, history], setting: indoor, price: 0, hours: "07:00-12:00,14:00-17:00", everyDay: true,
      why: "Pillars naming the civil war's dead", about: "Its altars were carried here from ruined Antigua." }
  - { name: Museo Popol Vuh, is: museum, area: Zona 10, at: [14.6075, -90.5060], fame: 4, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "Mo-Fr 09:00-17:00; Sa 09:00-13:00",
      why: "Burial urns and chocolate pots", about: "This compact university collection is strongest in painted ceramics." }
  - { name: Museo Ixchel, is: museum, area: Zona 10, at: [14.6078, -90.5063], fame: 4, minutes: 60, tags: [art, local-life], setting: indoor, price: 1, hours: "Mo-Fr 09:00-17:00; Sa 09:00-13:00",
      why: "Learn to read a woven blouse", about: "Each highland town's dress is shown with the looms and dyes that make it." }
  - { name: Mercado Central, is: market, area: Centro Histórico, at: [14.6415, -90.5107], fame: 4, minutes: 55, tags: [food, shopping], setting: indoor, price: 0, hours: "Mo-Sa 08:00-17:00; Su 09:00-12:30", best: morning,
      why: "Three levels sunk below the street", about: "Textiles cost less than in Antigua, and the food counters are one floor down." }
  - { name: Paseo de la Sexta, is: quarter, area: Centro Histórico, at: [14.6390, -90.5143], fame: 3, minutes: 50, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Buskers and art deco cinemas", about: "The pedestrian avenue runs south from the Plaza de la Constitución." }
  - { name: Relief Map, aka: [Mapa en Relieve], is: landmark, area: Centro Histórico, at: [14.6600, -90.5080], fame: 3, minutes: 35, tags: [science, history], setting: outdoor, price: 1, hours: "09:00-16:30", kids: great,
      why: "Every volcano, modelled in 1905", about: "Two towers look down on a country surveyed by mule." }
  - { name: La Aurora Zoo, is: zoo, area: Zona 13, at: [14.5992, -90.5265], fame: 3, minutes: 140, tags: [animals, nature], setting: outdoor, price: 1, hours: "Tu-Su 09:00-16:00", kids: great,
      why: "Jaguars beside a colonial aqueduct", about: "The enclosures are modern and the paths well shaded." }
  - { name: Kaminaljuyu, is: ruins, area: Zona 7, at: [14.6328, -90.5490], fame: 2, minutes: 50, tags: [history, religion], setting: outdoor, price: 1, hours: "08:00-16:00",
      why: "Grassy mounds where fires still burn", about: "Maya priests hold ceremonies near the excavated adobe acropolis." }
  - { name: Railway Museum, aka: [Museo del Ferrocarril], is: museum, area: Centro Histórico, at: [14.6298, -90.5125], fame: 2, minutes: 50, tags: [history], setting: mixed, price: 1, hours: "Tu-Su 10:00-16:00", kids: great,
      why: "Steam engines of the banana line", about: "Carriages stand at the platforms of the old central station." }
  - { name: Cuatro Grados Norte, is: quarter, area: Zona 4, at: [14.6200, -90.5150], fame: 3, minutes: 80, tags: [nightlife, food, art], setting: outdoor, price: 0, hours: "10:00-23:00", best: evening,
      why: "A few blocks to stroll after dark", about: "Murals, roasters and beer bars line two semi-pedestrian streets." }
eateries:
  - { name: Kacao, area: Zona 10, at: [14.5985, -90.5138], cuisine: [guatemalan], price: 3, serves: [lunch, dinner], hours: "12:00-21:30", why: "Regional stews under tall thatch" }
  - { name: Arrin Cuan, area: Centro Histórico, at: [14.6455, -90.5147], cuisine: [guatemalan], price: 2, serves: [breakfast, lunch], hours: "07:30-19:00", why: "Cobán turkey soup and marimba" }
  - { name: Hacienda Real, area: Zona 10, at: [14.5960, -90.5115], cuisine: [steak], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Charcoal steaks for big families" }
  - { name: Doña Mela, area: Centro Histórico, at: [14.6414, -90.5106], cuisine: [guatemalan], price: 1, serves: [lunch, snack], hours: "Mo-Sa 09:00-16:00", why: "Stuffed peppers at a market counter" }
