import { QueryState, Screen } from 'src/components'
import { useArrangementQuery } from 'src/components/Groups/useArrangement'
import { CameraBrowser } from 'src/components/Home/CameraBrowser'
import { NoCameras } from 'src/components/Home/NoCameras'

export default function Home() {
  return (
    <Screen scroll={false} padded={false}>
      <QueryState query={useArrangementQuery()}>
        {(arrangement) =>
          arrangement.cameras.length ? (
            <CameraBrowser arrangement={arrangement} />
          ) : (
            <NoCameras />
          )
        }
      </QueryState>
    </Screen>
  )
}
