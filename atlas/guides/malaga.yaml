name: Málaga
aka: [Malaga]
depth: short
country: ES
region: europe
timeZone: Europe/Madrid
at: [36.7205, -4.4205]
categories: [city, beach]
tagline: Picasso's port, with sardines on sticks
expect: "Long treated as just an airport, Málaga has a polished old town, two Moorish forts and a run of art museums beside the sea. Winters are mild enough to lunch outside. The sand is grey, and the centre gets crowded when cruise ships are in and during the August fair."
highlights: [Fountains in the Alcazaba, Picasso in his home town, Sardines grilled on the beach]
bestMonths: [3, 4, 5, 6, 9, 10, 11]
nights: [2, 4]
climate:
  highC: [17, 18, 20, 22, 25, 29, 31, 31, 28, 24, 20, 18]
  lowC: [8, 8, 10, 12, 15, 18, 21, 22, 19, 15, 11, 9]
  rainDays: [6, 5, 4, 5, 3, 1, 0, 0, 2, 4, 6, 7]
closingDays: Jan 1,Jan 6,Dec 25 off
transport: { mode: bus, kmh: 16, accessMinutes: 11, advice: "The centre is pedestrian. Bus 35 climbs to Gibralfaro and bus 11 runs east along the beaches.", links: [[Gibralfaro, Old Town, walk, 30], [Gibralfaro, La Malagueta, walk, 30]] }
areas:
  - { name: Old Town, at: [36.7210, -4.4200], stay: true, about: "Marble-paved streets round Calle Larios." }
  - { name: La Malagueta, at: [36.7180, -4.4110], stay: true, about: "Tower blocks between the port and the beach." }
  - { name: Gibralfaro, at: [36.7235, -4.4110], about: "The pine-covered castle hill." }
  - { name: Pedregalejo, at: [36.7205, -4.3720], about: "Fishermen's cottages on small coves." }
  - { name: La Concepción, at: [36.7620, -4.4260], about: "The foot of the mountains, five kilometres north." }
hubs:
  - { name: Málaga Airport, is: airport, code: AGP, at: [36.6770, -4.4915], by: train, minutes: 35, how: "Suburban line C1 ends at Centro Alameda." }
  - { name: María Zambrano station, is: station, at: [36.7115, -4.4320], by: metro, minutes: 18, how: "Ride the metro from El Perchel to Atarazanas." }
dishes:
  - { name: espetos, for: meal, diets: [gluten-free], about: "Sardines skewered on cane beside an olive-wood fire." }
  - { name: ajoblanco, for: meal, diets: [vegetarian, vegan], about: "Cold almond and garlic soup with grapes." }
  - { name: Málaga wine, for: drink, about: "Sweet and dark, from sun-dried grapes." }
sights:
  - { name: Alcazaba, aka: [Alcazaba of Málaga], is: castle, area: Old Town, at: [36.7208, -4.4168], fame: 5, minutes: 85, tags: [history, views], setting: outdoor, price: 1, hours: "09:00-18:00; Apr-Oct 09:00-20:00", best: morning, kids: great, effort: moderate,
      why: "An 11th-century palace fort", about: "Bent gateways climb through gardens to the governors' courts." }
  - { name: Picasso Museum, aka: [Museo Picasso Málaga], is: gallery, area: Old Town, at: [36.7217, -4.4184], fame: 5, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "10:00-18:00", book: advised,
      why: "The works his family kept", about: "All his periods appear in a Renaissance mansion with Phoenician walls below." }
  - { name: Málaga Cathedral, is: church, area: Old Town, at: [36.7202, -4.4197], fame: 4, minutes: 45, tags: [religion, architecture], setting: indoor, price: 2, hours: "Mo-Sa 10:00-18:00; Su 14:00-18:00",
      why: "The one-armed lady", about: "Money ran out before the second tower, but not before the carved choir." }
  - { name: Gibralfaro Castle, is: castle, area: Gibralfaro, at: [36.7233, -4.4112], fame: 4, minutes: 65, tags: [views, history], setting: outdoor, price: 1, hours: "09:00-18:00; Apr-Oct 09:00-20:00", effort: moderate,
      why: "Ramparts over the port and bullring", about: "The wall walk makes a full circuit of the summit." }
  - { name: Atarazanas Market, is: market, area: Old Town, at: [36.7184, -4.4240], fame: 4, minutes: 40, tags: [food], setting: indoor, price: 0, hours: "Mo-Sa 08:00-14:30", best: morning,
      why: "Anchovies behind a Nasrid arch", about: "The gate of the old shipyard opens on an iron hall with a huge window." }
  - { name: Roman Theatre, is: ruins, area: Old Town, at: [36.7212, -4.4170], fame: 3, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "Tu-Sa 10:00-18:00; Su 10:00-16:00",
      why: "Found by builders in 1951", about: "Some of its columns were reused in the fort above." }
  - { name: Carmen Thyssen Museum, is: gallery, area: Old Town, at: [36.7214, -4.4229], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-20:00", kids: dull,
      why: "Andalusia as the 1800s imagined it", about: "Dancers, bandits and patios fill a restored palace." }
  - { name: Centre Pompidou Málaga, is: gallery, area: La Malagueta, at: [36.7190, -4.4130], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "We-Mo 09:30-20:00",
      why: "Paris loans under a coloured cube", about: "The underground galleries are rehung by theme." }
  - { name: Muelle Uno, is: quarter, area: La Malagueta, at: [36.7165, -4.4135], fame: 3, minutes: 45, tags: [views, shopping], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A quayside stroll to the lighthouse", about: "A wavy white pergola leads to the yacht berths." }
  - { name: Málaga Museum, aka: [Museo de Málaga], is: museum, area: Old Town, at: [36.7198, -4.4172], fame: 3, minutes: 85, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Sa 09:00-21:00; Su 09:00-15:00",
      why: "A warrior's tomb in the customs house", about: "Archaeology and local painting each take a floor." }
  - { name: Pedregalejo beach, is: beach, area: Pedregalejo, at: [36.7203, -4.3760], fame: 3, minutes: 120, tags: [beach, food], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Calm coves that smell of wood smoke", about: "Breakwaters shelter the swimming in front of a row of fish bars." }
  - { name: La Concepción Botanical Garden, is: garden, area: La Concepción, at: [36.7610, -4.4255], fame: 3, minutes: 100, tags: [nature], setting: outdoor, price: 1, hours: "Tu-Su 09:30-16:30; Apr-Sep Tu-Su 09:30-19:30",
      why: "A subtropical jungle from 1855", about: "Its great wisteria arbour flowers in early spring." }
eateries:
  - { name: El Pimpi, area: Old Town, at: [36.7222, -4.4177], cuisine: [andalusian], price: 3, serves: [lunch, dinner], hours: "12:00-24:00", book: advised,
      why: "Signed barrels and flowery patios" }
  - { name: Antigua Casa de Guardia, area: Old Town, at: [36.7177, -4.4235], cuisine: [bar], price: 1, serves: [drinks], hours: "Mo-Sa 11:00-22:00", kids: no,
      why: "Sweet wines, standing, since 1840" }
  - { name: Casa Aranda, area: Old Town, at: [36.7190, -4.4233], cuisine: [churros], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-12:30,17:00-20:00", kids: great,
      why: "A whole alley of churros" }
  - { name: Mesón Mariano, area: Old Town, at: [36.7226, -4.4208], cuisine: [andalusian], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 13:00-16:00,20:00-23:00",
      why: "Artichokes several ways" }
  - { name: El Tintero, area: Pedregalejo, at: [36.7165, -4.3505], cuisine: [seafood], price: 2, serves: [lunch], hours: "12:30-17:00", kids: great,
      why: "Waiters shout the plates, you wave" }
