name: Santiago de Compostela
aka: [Compostela, Saint-Jacques-de-Compostelle]
depth: short
country: ES
region: europe
timeZone: Europe/Madrid
at: [42.8795, -8.5440]
categories: [city]
tagline: Wet granite at the end of the Camino
expect: "Walkers have been limping into Santiago for a thousand years, and watching them arrive is half the interest. The old town is small, arcaded and mossy, for it rains a great deal. Seafood is excellent. In 2027, a Holy Year, expect long queues and scarce rooms, above all around 25 July."
highlights: [Pilgrims reaching the Obradoiro, The carved Pórtico de la Gloria, Octopus at the market]
bestMonths: [5, 6, 7, 8, 9]
nights: [1, 3]
climate:
  highC: [12, 13, 16, 17, 19, 23, 25, 25, 23, 19, 14, 12]
  lowC: [4, 4, 6, 7, 9, 12, 13, 14, 12, 10, 7, 5]
  rainDays: [15, 13, 13, 14, 12, 8, 6, 6, 8, 14, 15, 16]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 16, accessMinutes: 13, advice: "The old town is closed to traffic and a quarter of an hour across. Use a bus or taxi for the City of Culture." }
areas:
  - { name: Old Town, at: [42.8800, -8.5435], stay: true, about: "Monasteries and stone streets round the shrine." }
  - { name: Gaiás, at: [42.8700, -8.5270], about: "A hill beyond the railway." }
hubs:
  - { name: Santiago Airport, is: airport, code: SCQ, at: [42.8915, -8.4200], by: bus, minutes: 45, how: "City bus 6A runs to the centre, and taxis have a flat fare." }
  - { name: Santiago station, is: station, at: [42.8708, -8.5445], by: walk, minutes: 18, how: "Walk straight up Rúa do Hórreo." }
dishes:
  - { name: pulpo á feira, for: meal, diets: [gluten-free], about: "Boiled octopus snipped on to wood with paprika and oil." }
  - { name: empanada, for: snack, about: "A flat pie of tuna, cod or cockles." }
  - { name: tarta de Santiago, for: snack, diets: [vegetarian], about: "Almond cake stencilled with a cross." }
sights:
  - { name: Santiago Cathedral, aka: [Santiago de Compostela Cathedral], is: church, area: Old Town, at: [42.8804, -8.5444], fame: 5, minutes: 75, tags: [religion, architecture], setting: indoor, price: 0, hours: "08:00-20:00", everyDay: true,
      why: "The shrine of St James", about: "Sightseeing stops during Mass, and the giant censer swings only on certain days.", tip: "Rucksacks are not allowed inside." }
  - { name: Praza do Obradoiro, is: square, area: Old Town, at: [42.8805, -8.5457], fame: 5, minutes: 35, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Where the walking stops", about: "Pilgrims lie on the flagstones between the baroque towers and the royal hospice." }
  - { name: Pórtico de la Gloria and museum, is: museum, area: Old Town, at: [42.8807, -8.5452], fame: 4, minutes: 85, tags: [art, religion], setting: indoor, price: 2, hours: "10:00-19:00", book: required, kids: dull,
      why: "Master Mateo's smiling prophet", about: "The painted doorway of 1188 is shown to small timed groups." }
  - { name: Abastos Market, aka: [Mercado de Abastos], is: market, area: Old Town, at: [42.8799, -8.5413], fame: 4, minutes: 45, tags: [food], setting: mixed, price: 0, hours: "Mo-Sa 08:00-14:00", best: morning,
      why: "Barnacles and breast-shaped cheeses", about: "Granite aisles are busiest on Thursdays and Saturdays." }
  - { name: Alameda Park, is: park, area: Old Town, at: [42.8775, -8.5495], fame: 4, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "The towers framed by oaks", about: "The horseshoe promenade has the classic view." }
  - { name: Rúa do Franco and Rúa do Vilar, is: quarter, area: Old Town, at: [42.8785, -8.5450], fame: 4, minutes: 50, tags: [food, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Taverns on one, arcades on the other", about: "Ribeiro wine is still served in white bowls here and there." }
  - { name: San Martiño Pinario, is: church, area: Old Town, at: [42.8822, -8.5435], fame: 3, minutes: 50, tags: [art, religion], setting: indoor, price: 1, hours: "11:00-14:00,16:00-18:00",
      why: "Gilded altars and a monks' pharmacy", about: "It is among the largest monasteries in Spain." }
  - { name: Museum of the Galician People, aka: [Museo do Pobo Galego], is: museum, area: Old Town, at: [42.8828, -8.5388], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 11:00-18:00; Su 11:00-14:00",
      why: "Three spiral stairs in one well", about: "Boats, bagpipes and straw raincoats fill the Bonaval convent." }
  - { name: Pilgrimage Museum, is: museum, area: Old Town, at: [42.8797, -8.5442], fame: 3, minutes: 55, tags: [history, religion], setting: indoor, price: 1, hours: "Tu-Fr 09:30-20:30; Sa 11:00-19:30; Su 10:15-14:45",
      why: "How a tomb made a town", about: "Models show the city growing, under a skylight facing the clock tower." }
  - { name: Galician Centre of Contemporary Art, aka: [CGAC], is: gallery, area: Old Town, at: [42.8826, -8.5397], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 11:00-20:00",
      why: "Álvaro Siza in plain granite", about: "Temporary shows occupy calm white rooms." }
  - { name: Bonaval Park, is: park, area: Old Town, at: [42.8837, -8.5380], fame: 2, minutes: 35, tags: [nature], setting: outdoor, price: 0, hours: "09:00-20:00",
      why: "A friars' orchard and emptied cemetery", about: "Grass terraces look west over the roofs." }
  - { name: City of Culture, aka: [City of Culture of Galicia], is: landmark, area: Gaiás, at: [42.8700, -8.5265], fame: 2, minutes: 70, tags: [architecture], setting: mixed, price: 0, hours: "Tu-Su 10:00-20:00", kids: great,
      why: "Buildings shaped like rolling hills", about: "Peter Eisenman's costly complex was never finished, and has big playgrounds." }
eateries:
  - { name: O Gato Negro, area: Old Town, at: [42.8792, -8.5448], cuisine: [galician], price: 1, serves: [lunch, dinner], hours: "Tu-Sa 12:30-15:00,19:30-23:00",
      why: "Cockles in a century-old tavern" }
  - { name: Abastos 2.0, area: Old Town, at: [42.8798, -8.5417], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:30,20:00-23:00", book: advised,
      why: "That morning's market, barely cooked" }
  - { name: Casa Manolo, area: Old Town, at: [42.8812, -8.5420], cuisine: [galician], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 13:00-16:00,20:00-22:30; Su 13:00-16:00",
      why: "The pilgrims' cheap set meal" }
  - { name: Bar La Tita, area: Old Town, at: [42.8780, -8.5437], cuisine: [tapas], price: 1, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "12:00-23:30",
      why: "Runny tortilla with each drink" }
